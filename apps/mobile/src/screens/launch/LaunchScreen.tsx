import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { CenteredPage } from '../../components/Page';

/** Carries on from the system's launch screen until the saved sign-in is read. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('launch.starting')}
      style={[layout.fill, layout.centered]}
    >
      <Mark size={96} />
    </View>
  );
}

export function UnavailableScreen({ onRetry }: { onRetry(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: () => onRetry() });
  return (
    <CenteredPage>
      <EmptyState
        icon="storage"
        tone="warning"
        title={t('launch.unavailable.title')}
        body={t('launch.unavailable.body')}
      >
        <Button
          label={t('common.retry')}
          icon="retry"
          busy={retry.isPending}
          onPress={retry.mutate}
        />
      </EmptyState>
    </CenteredPage>
  );
}
