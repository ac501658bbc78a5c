import {
  IDENTITY_TRANSFORM,
  panTransform,
  scaleTransform,
} from '../../src/screens/item/zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const TOP_LEFT = { x: 0, y: 0 };

test('zooming at a corner keeps that corner stationary', () => {
  const transform = scaleTransform(
    IDENTITY_TRANSFORM,
    { factor: 2, focalPoint: TOP_LEFT },
    VIEWPORT,
  );

  expect(transform).toEqual({ x: 200, y: 400, scale: 2 });
});

test('zooming out stops when the image fits, centered', () => {
  const transform = scaleTransform(
    { x: 150, y: -300, scale: 2 },
    { factor: 0.1, focalPoint: TOP_LEFT },
    VIEWPORT,
  );

  expect(transform).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
    scale: 1,
  });
});

test('panning stops at the edges', () => {
  const transform = panTransform(
    { x: 0, y: 0, scale: 2 },
    { x: 5000, y: -5000 },
    VIEWPORT,
  );

  expect(transform).toEqual({ x: 200, y: -400, scale: 2 });
});
