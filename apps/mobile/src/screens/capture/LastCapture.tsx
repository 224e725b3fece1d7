import { useNavigation } from '@react-navigation/native';
import { cameraColors, radii, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { CaptureThumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import { useCapture } from '../../hooks/useShown';

const TOAST_MS = 4000;
const DIGEST_START = 8;

/** The way to the latest capture. It spins while any capture is still being written or hashed. */
export function LastCapture(): ReactNode {
  const { t } = useTranslation();
  const { intake } = useApp().account;
  const id = useStore(intake, (status) => status.lastSavedId);
  const saving = useStore(intake, (status) => status.savingCount > 0);
  return (
    <View style={layout.centered}>
      {id !== null && <OpenButton id={id} />}
      {saving && (
        <View style={[layout.untouchable, styles.saving]}>
          <ActivityIndicator aria-label={t('capture.saving')} color={cameraColors.text} />
        </View>
      )}
    </View>
  );
}

function OpenButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const capture = useCapture(id);
  return (
    <Touchable
      aria-label={t('capture.openLast')}
      onPress={() => navigation.navigate('CaptureDetail', { id })}
      style={styles.open}
    >
      {capture && <CaptureThumbnail capture={capture} />}
    </Touchable>
  );
}

/** Confirms each capture once it is hashed and stored. */
export function SavedToast(): ReactNode {
  const id = useStore(useApp().account.intake, (status) => status.lastSavedId);
  const [confirmedId, setConfirmedId] = useState(id);

  useEffect(() => {
    const timer = setTimeout(() => setConfirmedId(id), TOAST_MS);
    return () => clearTimeout(timer);
  }, [id]);

  return id !== null && id !== confirmedId && <Confirmation key={id} id={id} />;
}

function Confirmation({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const capture = useCapture(id);
  const title = capture && t(`capture.saved.${capture.type}`);
  useAnnouncement(title);
  if (!capture) return null;
  return (
    <View role="status" style={[layout.row, layout.untouchable, styles.toast]}>
      <CaptureThumbnail capture={capture} />
      <View>
        <Text variant="row" color={cameraColors.text} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={cameraColors.accent}
          maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
        >
          {t('capture.hashed', { start: capture.sha256.slice(0, DIGEST_START) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  open: { borderWidth: 2, borderColor: cameraColors.text, borderRadius: radii.thumbnail + 2 },
  saving: {
    position: 'absolute',
    padding: spacing.gap,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.scrim,
  },
  toast: {
    position: 'absolute',
    left: spacing.card,
    top: -76,
    padding: 6,
    paddingRight: spacing.card,
    borderRadius: radii.thumbnail + 6,
    backgroundColor: cameraColors.panel,
  },
});
