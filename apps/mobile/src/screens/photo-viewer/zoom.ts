import { Animated } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp } from '../../clamp';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface Zoom {
  gesture: ComposedGesture;
  transform: [
    { translateX: Animated.Value },
    { translateY: Animated.Value },
    { scale: Animated.Value },
  ];
  fit(frame: { width: number; height: number }): void;
  /** Zooms about a point of the frame, or about its middle. */
  by(factor: number, atX?: number, atY?: number): void;
}

/** Pinch, drag and double tap for a picture that fills its frame, and is never dragged out of it. */
export function createZoom(): Zoom {
  const offset = new Animated.ValueXY();
  const scale = new Animated.Value(1);
  let half = { x: 0, y: 0 };
  let view = { x: 0, y: 0, scale: 1 };

  function show(x: number, y: number, to: number): void {
    const within = (value: number, reach: number): number =>
      clamp(value, -reach * (to - 1), reach * (to - 1));
    view = { x: within(x, half.x), y: within(y, half.y), scale: to };
    offset.setValue(view);
    scale.setValue(to);
  }

  function by(factor: number, atX = half.x, atY = half.y): void {
    const to = clamp(view.scale * factor, 1, MAX_SCALE);
    const keepUnder = (point: number, current: number): number =>
      point - ((point - current) * to) / view.scale;
    show(keepUnder(atX - half.x, view.x), keepUnder(atY - half.y, view.y), to);
  }

  return {
    by,
    fit: ({ width, height }) => void (half = { x: width / 2, y: height / 2 }),
    transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }],
    gesture: Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => by(scaleChange, focalX, focalY)),
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => show(view.x + changeX, view.y + changeY, view.scale)),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(24)
        .onStart(({ x, y }) => by(view.scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y)),
    ),
  };
}
