import { useNavigation } from '@react-navigation/native';
import {
  type Capture,
  whyNotDeleteLocal,
  whyNotRefile,
  wireRecordOf,
} from '@sitecairn/capture-core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { ActionRow } from '../../components/Row';
import { useApp } from '../../hooks/useApp';
import { canShare, useShare } from '../../hooks/useShare';

export function CaptureActions({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, dialogs } = useApp();
  const share = useShare();
  const deleteLocal = useMutation({ mutationFn: () => account.actions.deleteLocal(capture) });
  const refileObstacle = whyNotRefile(capture);
  const deleteObstacle = whyNotDeleteLocal(capture);
  const { id, state } = capture;

  function askToDelete(): void {
    const body = t(
      `detail.delete.confirm.${state === 'delivered' || state === 'staged' ? state : 'unsent'}`,
    );
    dialogs.confirm(
      {
        icon: 'delete',
        title: t('detail.delete.question'),
        body,
        action: t('common.delete'),
        destructive: true,
      },
      deleteLocal.mutate,
    );
  }

  return (
    <Section title={t('detail.actions')}>
      <RowCard>
        <ActionRow
          icon="refile"
          title={t('common.refile')}
          caption={t(`detail.refile.${refileObstacle ?? 'allowed'}`)}
          disabled={refileObstacle !== null}
          onPress={() => navigation.navigate('ProjectPicker', { refile: [id] })}
        />
        <ActionRow
          icon="share"
          title={t('common.share')}
          caption={t(canShare(capture) ? 'detail.share' : 'detail.cannotShare')}
          disabled={!canShare(capture)}
          busy={share.isPending}
          onPress={() => share.mutate(wireRecordOf(capture))}
        />
        <ActionRow
          icon="delete"
          tone="danger"
          title={t('detail.delete.title')}
          caption={t(`detail.delete.${deleteObstacle ?? 'allowed'}`)}
          disabled={deleteObstacle !== null}
          busy={deleteLocal.isPending}
          onPress={askToDelete}
        />
      </RowCard>
    </Section>
  );
}
