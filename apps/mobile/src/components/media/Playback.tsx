import { useFocusEffect } from '@react-navigation/native';
import { cameraColors, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import type { PlayerHandle, PlayerProps } from '../../services';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { FIXED_CONTROL_SCALE, Text } from '../Text';
import { SeekBar } from './SeekBar';

interface Props extends Pick<PlayerProps, 'uri' | 'type' | 'onError'> {
  /** The length from the capture's record. A player can only estimate that of raw AAC. */
  recordedMs: number | null;
}

export function Playback({ recordedMs, ...media }: Props): ReactNode {
  const { t } = useTranslation();
  const { account, services } = useApp();
  const { Player } = services;
  // The speaker's sound would become part of the evidence.
  const recording = useStore(account.intake, (status) => status.recording !== null);
  const player = useRef<PlayerHandle>(null);
  const [playing, setPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [loadedMs, setLoadedMs] = useState<number | null>(null);
  const durationMs = recordedMs ?? loadedMs ?? 0;

  useFocusEffect(useCallback(() => () => setPlaying(false), []));

  function seek(toMs: number): void {
    setPositionMs(toMs);
    player.current?.seek(toMs);
  }

  function rewind(): void {
    setPlaying(false);
    seek(0);
  }

  return (
    <>
      <View style={media.type === 'video' ? styles.video : [layout.centered, styles.audio]}>
        {media.type === 'audio' && <Icon name="waveform" size={44} color={cameraColors.accent} />}
        <Player
          {...media}
          ref={player}
          playing={playing}
          onLoad={setLoadedMs}
          onProgress={setPositionMs}
          onEnd={rewind}
        />
      </View>
      <View style={[layout.row, styles.controls]}>
        <IconButton
          label={t(playing ? 'media.pause' : 'media.play')}
          icon={playing ? 'pause' : 'play'}
          color={cameraColors.panel}
          onPress={() => setPlaying(!playing)}
          disabled={recording}
          style={[styles.play, recording && styles.disabled]}
        />
        <Time ms={positionMs} />
        <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={seek} />
        {durationMs > 0 && <Time ms={durationMs} />}
      </View>
      {recording && (
        <Text variant="caption" color={cameraColors.secondary} style={styles.note}>
          {t('media.whileRecording')}
        </Text>
      )}
    </>
  );
}

function Time({ ms }: { ms: number }): ReactNode {
  return (
    <Text variant="mono" color={cameraColors.secondary} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
      {useApp().format.duration(ms)}
    </Text>
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: 4 / 3, backgroundColor: cameraColors.ground, overflow: 'hidden' },
  audio: { paddingTop: 28, paddingBottom: spacing.gap },
  controls: { padding: spacing.wideGap, paddingRight: spacing.card },
  disabled: { opacity: 0.35 },
  note: { paddingHorizontal: spacing.card, paddingBottom: spacing.wideGap },
  play: { backgroundColor: cameraColors.text },
});
