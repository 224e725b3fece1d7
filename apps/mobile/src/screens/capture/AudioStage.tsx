import { useIsFocused } from '@react-navigation/native';
import { cameraColors, radii, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useElapsed } from '../../hooks/useRecording';

const SILENCE = new Array<number>(36).fill(0);
const SAMPLE_MS = 100;
const BAR_WIDTH = 4;
const METER_HEIGHT = 64;
/** The height that each part needs with those before it. Banners leave a small phone less. */
const ROOM_FOR = { timer: 56, toast: 132, meter: 212, hint: 280 };

export function AudioStage({ recording }: { recording: boolean }): ReactNode {
  const { t } = useTranslation();
  const elapsed = useElapsed();
  const [room, setRoom] = useState(Infinity);
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[layout.centered, styles.stage, room >= ROOM_FOR.toast && styles.aboveToast]}
    >
      {room >= ROOM_FOR.timer && (
        <Text role="timer" variant="timer" color={cameraColors.text} allowFontScaling={false}>
          {elapsed}
        </Text>
      )}
      {room >= ROOM_FOR.meter && <LevelMeter recording={recording} />}
      {room >= ROOM_FOR.hint && (
        <Text
          centered
          color={cameraColors.secondary}
          maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
          style={styles.hint}
        >
          {t('capture.audioHint')}
        </Text>
      )}
    </View>
  );
}

/** The last few seconds of loudness, so that a dead microphone shows at once. */
function LevelMeter({ recording }: { recording: boolean }): ReactNode {
  const { t } = useTranslation();
  const { account, core } = useApp();
  const { level } = account.intake;
  const [levels, setLevels] = useState(SILENCE);
  const onScreen = useStore(core.foreground);
  const sampling = useIsFocused() && onScreen && recording;

  useEffect(() => {
    if (!sampling) return undefined;
    const timer = setInterval(
      () => setLevels((past) => [...past.slice(1), level.getState()]),
      SAMPLE_MS,
    );
    return () => {
      clearInterval(timer);
      setLevels(SILENCE);
    };
  }, [level, sampling]);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('capture.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels[levels.length - 1] ?? 0) * 100)}
      style={styles.meter}
    >
      {levels.map((loudness, age) => (
        <View
          key={age}
          style={[
            styles.bar,
            !recording && styles.idle,
            { height: Math.max(BAR_WIDTH, loudness * METER_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.wideGap },
  aboveToast: { paddingBottom: 76 },
  hint: { maxWidth: 260 },
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: cameraColors.accent },
  idle: { opacity: 0.4 },
});
