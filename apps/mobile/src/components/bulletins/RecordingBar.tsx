import { useNavigation } from '@react-navigation/native';
import { cameraColors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { useElapsed } from '../../hooks/useRecording';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function RecordingDot(): ReactNode {
  return <View style={styles.dot} />;
}

/** The way back to an audio recording that is still running. */
export function RecordingBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const running = useStore(useApp().account.intake, ({ recording }) => recording?.type === 'audio');
  const elapsed = useElapsed();
  if (!running) return null;
  return (
    <Touchable
      aria-label={t('notices.recording.back')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true })}
      style={[layout.tightRow, styles.bar]}
    >
      <RecordingDot />
      <Text variant="row" color={cameraColors.text} style={layout.fill}>
        {t('notices.recording.running')}
      </Text>
      <Text variant="mono" color={cameraColors.text}>
        {elapsed}
      </Text>
      <Icon name="next" size={18} color={cameraColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    marginBottom: spacing.gap,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    backgroundColor: cameraColors.panel,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: cameraColors.record },
});
