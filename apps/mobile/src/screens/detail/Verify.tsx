import type { Capture } from '@sitecairn/capture-core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function Verify({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { actions } = useApp().account;
  const {
    data: verdict,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => actions.verify(capture) });
  const deleted = capture.localFile === 'deleted';
  return (
    <>
      {verdict && !deleted && (
        <Banner
          role="status"
          tone={verdict === 'match' ? 'success' : 'danger'}
          title={t(`detail.verdict.${verdict}.title`)}
          body={t(`detail.verdict.${verdict}.body`)}
        />
      )}
      <Button
        kind="secondary"
        icon="verify"
        label={t('detail.verify')}
        disabled={deleted}
        busy={isPending}
        onPress={mutate}
      />
      {deleted && (
        <Text variant="caption" muted centered>
          {t('detail.cannotVerify')}
        </Text>
      )}
    </>
  );
}
