import type { Capture } from '@sitecairn/capture-core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DigestCard } from '../../components/record/DigestCard';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

/** The digest, and the check of the file against it. */
export function Verify({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { actions } = useApp().account;
  const verify = useMutation({ mutationFn: () => actions.verify(capture) });
  const verdict = verify.data;
  const deleted = capture.localFile === 'deleted';
  return (
    <DigestCard
      sha256={capture.sha256}
      action={
        <Button
          kind="secondary"
          icon="verify"
          label={t('detail.verify')}
          disabled={deleted}
          busy={verify.isPending}
          onPress={verify.mutate}
        />
      }
    >
      {verdict && !deleted && (
        <Banner
          role="status"
          tone={verdict === 'match' ? 'success' : 'danger'}
          title={t(`detail.verdict.${verdict}.title`)}
          body={t(`detail.verdict.${verdict}.body`)}
        />
      )}
      {deleted && <Text variant="caption">{t('detail.cannotVerify')}</Text>}
    </DigestCard>
  );
}
