const MAX_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's center from the viewport's center. */
interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `delta`, as far as it still covers the viewport. */
export function panTransform(
  { x, y, scale }: ZoomTransform,
  delta: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: clampValue(x + delta.x, -maxX, maxX),
    y: clampValue(y + delta.y, -maxY, maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleTransform(
  transform: ZoomTransform,
  { factor, focalPoint }: { factor: number; focalPoint: Point },
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const relativeScaleChange = scale / transform.scale - 1;
  const delta = {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * relativeScaleChange,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * relativeScaleChange,
  };
  return panTransform({ ...transform, scale }, delta, viewport);
}
