import { useNavigation } from '@react-navigation/native';
import type { CloudFile } from '@sitecairn/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { AwaitingServer } from '../../components/EmptyState';
import { MediaPreview } from '../../components/media/MediaPreview';
import { DigestCard } from '../../components/record/DigestCard';
import { InterruptionBanner } from '../../components/record/InterruptionBanner';
import { RecordFacts } from '../../components/record/RecordFacts';
import { ScrollScreen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useShare } from '../../hooks/useShare';
import type { ScreenProps } from '../../navigation/routes';
import { LISTINGS_KEY } from './cloud-keys';

export function CloudPreviewScreen({ route }: ScreenProps<'CloudPreview'>): ReactNode {
  const { t } = useTranslation();
  const { cloud } = useApp().account;
  const { id, projectName } = route.params;
  const query = useQuery({ queryKey: ['cloud', 'file', id], queryFn: () => cloud.getFile(id) });
  const file = query.data;

  return (
    <ScrollScreen title={t('cloud.preview')}>
      {file ? (
        <>
          <MediaPreview
            key={file.previewUrl}
            record={file.capture}
            uri={file.previewUrl}
            onRetry={query.refetch}
          />
          <FileActions file={file} />
          <InterruptionBanner record={file.capture} />
          <DigestCard sha256={file.capture.sha256} />
          <RecordFacts record={file.capture} projectName={projectName} />
        </>
      ) : (
        <AwaitingServer query={query} />
      )}
    </ScrollScreen>
  );
}

function FileActions({ file }: { file: CloudFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, dialogs, queries, toasts } = useApp();
  const share = useShare();
  const remove = useMutation({
    async mutationFn() {
      await account.cloud.remove(file.capture.captureId);
      await queries.invalidateQueries({ queryKey: LISTINGS_KEY });
      toasts.show(t('cloud.delete.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function askToDelete(): void {
    const copies = account.cloud.isLastCopy(file)
      ? 'last'
      : file.delivered
        ? 'onComputer'
        : 'onPhone';
    dialogs.confirm(
      {
        icon: copies === 'last' ? 'warning' : 'delete',
        title: t(copies === 'last' ? 'cloud.delete.lastQuestion' : 'cloud.delete.question'),
        body: t(`cloud.delete.${copies}`),
        action: t(copies === 'last' ? 'common.deleteForGood' : 'common.delete'),
        destructive: true,
      },
      remove.mutate,
    );
  }

  return (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="share"
        label={t('common.share')}
        busy={share.isPending}
        onPress={() => share.mutate(file.capture)}
      />
      <Button
        kind="caution"
        icon="delete"
        label={t('cloud.delete.title')}
        busy={remove.isPending}
        onPress={askToDelete}
      />
    </ButtonRow>
  );
}
