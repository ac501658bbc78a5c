import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  IDENTITY_TRANSFORM,
  panTransform,
  scaleTransform,
} from './zoomTransform';

const DOUBLE_TAP_FACTOR = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch, pan and double-tap zoom for content that fills the view given `handleLayout`. */
export function useZoom() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = {
        factor: scaleChange,
        focalPoint: { x: focalX, y: focalY },
      };
      transform.set(scaleTransform(transform.get(), zoom, viewport.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const delta = { x: changeX, y: changeY };
      transform.set(panTransform(transform.get(), delta, viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const { scale } = transform.get();
      const zoom = {
        factor: scale > 1 ? 1 / scale : DOUBLE_TAP_FACTOR,
        focalPoint: { x, y },
      };
      transform.set(
        withTiming({
          ...scaleTransform(transform.get(), zoom, viewport.get()),
        }),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return { gesture, zoomStyle, handleLayout };
}
