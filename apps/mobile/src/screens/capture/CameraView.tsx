import { cameraColors } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../clamp';
import { useApp } from '../../hooks/useApp';
import type { CameraControls } from './useCamera';

const BLINK_MS = 160;

/** The live picture. A pinch zooms it, and it blinks at each press of the shutter. */
export function CameraView({
  camera,
  presses,
}: {
  camera: CameraControls;
  presses: number;
}): ReactNode {
  const { Viewfinder } = useApp().services;
  const { abilities, viewfinder, setZoom } = camera;
  const zoomAtPinch = useRef(1);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (presses === 0) return;
    opacity.setValue(0.7);
    Animated.timing(opacity, { toValue: 0, duration: BLINK_MS, useNativeDriver: true }).start();
  }, [opacity, presses]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => (zoomAtPinch.current = viewfinder.zoom))
    .onUpdate(({ scale }) => {
      if (abilities)
        setZoom(clamp(zoomAtPinch.current * scale, abilities.minZoom, abilities.maxZoom));
    });

  return (
    <GestureDetector gesture={pinch}>
      <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.frame]}>
        <Viewfinder key={camera.attempt} {...viewfinder} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.blink, { opacity }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  blink: { backgroundColor: cameraColors.ground },
});
