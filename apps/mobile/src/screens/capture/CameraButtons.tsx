import { cameraColors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CameraControls } from './useCamera';

const ZOOM_STOPS = [1, 2, 4];

interface Props {
  camera: CameraControls;
}

export function TorchButton({ camera }: Props): ReactNode {
  const { t } = useTranslation();
  const { torch } = camera.viewfinder;
  if (!camera.abilities?.hasTorch) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={torch}
      label={t('capture.torch')}
      icon={torch ? 'torch' : 'torchOff'}
      color={torch ? cameraColors.ground : cameraColors.text}
      onPress={() => camera.setTorch(!torch)}
      style={torch ? styles.lit : styles.scrim}
    />
  );
}

export function FlipButton({ camera }: Props): ReactNode {
  const { t } = useTranslation();
  if (!camera.abilities?.canFlip) return null;
  return (
    <IconButton
      label={t('capture.flip')}
      icon="flip"
      color={cameraColors.text}
      onPress={camera.flip}
      style={styles.flip}
    />
  );
}

/** Steps through the usual zoom factors, for a gloved hand that cannot pinch. */
export function ZoomButton({ camera }: Props): ReactNode {
  const { t } = useTranslation();
  const { abilities, viewfinder } = camera;
  if (!abilities || abilities.maxZoom <= abilities.minZoom) return null;

  const factor = Number(viewfinder.zoom.toFixed(1));
  const next = ZOOM_STOPS.find((stop) => stop > factor && stop <= abilities.maxZoom);
  return (
    <Touchable
      aria-label={t('capture.zoom', { factor })}
      onPress={() => camera.setZoom(next ?? abilities.minZoom)}
      style={[layout.centered, styles.scrim, styles.zoom]}
    >
      <Text variant="label" color={cameraColors.accent} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
        {t('capture.zoomFactor', { factor })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: cameraColors.scrim },
  lit: { backgroundColor: cameraColors.warning },
  flip: { backgroundColor: cameraColors.line },
  zoom: {
    position: 'absolute',
    right: spacing.card,
    bottom: spacing.wideGap,
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
  },
});
