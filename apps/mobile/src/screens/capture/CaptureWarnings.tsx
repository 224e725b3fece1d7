import type { CaptureType } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useFreeUpSpace } from '../../hooks/useFreeUpSpace';
import { useIsFilming } from '../../hooks/useRecording';
import { useShown } from '../../hooks/useShown';
import type { PermissionName } from '../../services';

const ICONS = { camera: 'noCamera', microphone: 'audio', location: 'noLocation' } as const;

interface Props {
  mode: CaptureType;
  denied: PermissionName[];
  /** Set when the camera has failed. */
  onRestartCamera: (() => void) | null;
}

/** What stands in the way of a capture, or takes something from it. */
export function CaptureWarnings({ mode, denied: allDenied, onRestartCamera }: Props): ReactNode {
  const { t } = useTranslation();
  const { core, services } = useApp();
  const attempt = useAttempt();
  const filming = useIsFilming();
  const { level, freeBytes } = useShown(core.space, (space) => space);
  // Capturing works despite these two, so the user may clear them off the picture.
  const [acceptsNoLocation, acceptNoLocation] = useState(false);
  const [acceptsLowSpace, acceptLowSpace] = useState(false);
  const denied = allDenied.filter((name) => name !== 'location' || !acceptsNoLocation);
  const shortOfSpace = level === 'full' || (level === 'low' && !acceptsLowSpace);
  const [firstDenied] = denied;
  if (!firstDenied && !onRestartCamera && !shortOfSpace) return null;

  const effectOf = (name: PermissionName): string =>
    t(`capture.denied.effect.${name === 'microphone' && mode === 'video' ? 'sound' : name}`);

  return (
    <View style={styles.warnings}>
      {onRestartCamera && (
        <Banner
          role="alert"
          tone="danger"
          icon="noCamera"
          title={t('capture.cameraFailed.title')}
          body={t('capture.cameraFailed.body')}
        >
          <Button
            kind="raised"
            label={t('capture.cameraFailed.action')}
            onPress={onRestartCamera}
          />
        </Banner>
      )}
      {shortOfSpace && (
        <SpaceWarning
          level={level}
          freeBytes={freeBytes ?? 0}
          onAccept={() => acceptLowSpace(true)}
        />
      )}
      {firstDenied && !filming && (
        <Banner
          role="alert"
          tone="warning"
          icon={ICONS[firstDenied]}
          onDismiss={firstDenied === 'location' ? () => acceptNoLocation(true) : undefined}
          title={t(`capture.denied.title.${denied.length > 1 ? 'several' : firstDenied}`)}
          body={denied.map(effectOf).join(' ')}
        >
          <Button
            kind="raised"
            label={t('capture.denied.action')}
            onPress={() => attempt(services.permissions.openSettings)}
          />
        </Banner>
      )}
    </View>
  );
}

interface SpaceProps {
  level: 'low' | 'full';
  freeBytes: number;
  onAccept(): void;
}

function SpaceWarning({ level, freeBytes, onAccept }: SpaceProps): ReactNode {
  const { t } = useTranslation();
  const { format } = useApp();
  const { count, size, busy, ask } = useFreeUpSpace();
  // The question would cover the stop button.
  const filming = useIsFilming();
  return (
    <Banner
      tone={level === 'full' ? 'danger' : 'warning'}
      icon="storage"
      onDismiss={level === 'low' ? onAccept : undefined}
      title={t(`capture.space.${level}`)}
      body={t(count > 0 ? 'capture.space.left' : 'capture.space.nothingToFree', {
        free: format.bytes(freeBytes),
      })}
    >
      {count > 0 && !filming && (
        <Button
          kind="raised"
          label={t('capture.space.freeUp', { size })}
          busy={busy}
          onPress={ask}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.gap, paddingBottom: spacing.gap },
});
