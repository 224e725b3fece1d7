import type { CaptureType } from '@sitecairn/contracts';
import { cameraColors, radii, sizes } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';

interface Props {
  mode: CaptureType;
  recording: boolean;
  ready: boolean;
  onPress(): void;
}

export function Shutter({ mode, recording, ready, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const action = mode === 'photo' ? 'photo' : recording ? 'stop' : 'record';
  const disabled = !ready && !recording;
  return (
    <Touchable
      aria-label={t(`capture.shutter.${action}`)}
      disabled={disabled}
      onPress={onPress}
      style={[layout.centered, styles.ring, disabled && styles.disabled]}
    >
      <View style={styles[action]} />
    </Touchable>
  );
}

const disc = { width: sizes.shutter - 14, height: sizes.shutter - 14, borderRadius: radii.pill };

const styles = StyleSheet.create({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    borderWidth: 4,
    borderColor: cameraColors.text,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
  photo: { ...disc, backgroundColor: cameraColors.text },
  record: { ...disc, backgroundColor: cameraColors.record },
  stop: { width: 28, height: 28, borderRadius: 7, backgroundColor: cameraColors.record },
});
