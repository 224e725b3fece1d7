import { cameraColors, radii, sizes } from '@sitecairn/design-tokens';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../clamp';
import { useApp } from '../../hooks/useApp';

const STEP_MS = 10_000;
const KNOB = 14;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
}

export function SeekBar({ positionMs, durationMs, onSeek }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useApp();
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const shownMs = clamp(draggedMs ?? positionMs, 0, durationMs);
  const percent = durationMs > 0 ? (shownMs / durationMs) * 100 : 0;

  const gesture = useMemo(() => {
    const timeAt = (x: number): number => clamp(x / width, 0, 1) * durationMs;
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .onUpdate(({ x }) => setDraggedMs(timeAt(x)))
        .onEnd(({ x }) => onSeek(timeAt(x)))
        .onFinalize(() => setDraggedMs(null)),
      Gesture.Tap()
        .runOnJS(true)
        .onStart(({ x }) => onSeek(timeAt(x))),
    );
  }, [width, durationMs, onSeek]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        aria-valuetext={format.duration(shownMs)}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS;
          onSeek(clamp(positionMs + step, 0, durationMs));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${percent}%` }]} />
        </View>
        <View style={[styles.knob, { left: `${percent}%` }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touch, justifyContent: 'center' },
  track: { borderRadius: radii.pill, backgroundColor: cameraColors.line, overflow: 'hidden' },
  played: { height: 4, backgroundColor: cameraColors.accent },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.text,
  },
});
