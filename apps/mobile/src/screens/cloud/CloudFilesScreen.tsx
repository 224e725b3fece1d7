import { useNavigation } from '@react-navigation/native';
import type { CloudFolder } from '@sitecairn/contracts';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { AwaitingServer, EmptyState } from '../../components/EmptyState';
import { type Group, groupBy, GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { ProjectHeading } from '../../components/ProjectHeading';
import { LinkRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StorageMeter } from '../../components/StorageMeter';
import { useApp } from '../../hooks/useApp';
import { useCloudAccess } from '../../hooks/useCloudAccess';
import { useFreshProfile } from '../../hooks/useFreshProfile';
import { joinFacts } from '../../i18n/format';
import { LISTINGS_KEY } from './cloud-keys';

const keyOf = ({ projectId, day }: CloudFolder): string => `${projectId} ${day}`;
const renderRow = (folder: CloudFolder): ReactElement => <FolderRow folder={folder} />;
const renderHeading = ({ rows }: Group<CloudFolder>): ReactElement => <Project folders={rows} />;

export function CloudFilesScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, queries } = useApp();
  const { subscriptionActive } = useFreshProfile();
  const active = useCloudAccess() === 'active';
  const refused = useStore(
    account.library.summary,
    ({ byBackupState }) => byBackupState.storage_full,
  );
  const folders = useQuery({ queryKey: LISTINGS_KEY, queryFn: () => account.cloud.listFolders() });
  const projects = useMemo(
    () => groupBy(folders.data ?? [], ({ projectId }) => projectId),
    [folders.data],
  );

  useEffect(
    () =>
      account.profile.subscribe((user, before) => {
        if (user.storageUsedBytes !== before.storageUsedBytes)
          void queries.invalidateQueries({ queryKey: LISTINGS_KEY });
      }),
    [account, queries],
  );
  // This screen says the same for as long as it is true.
  useEffect(() => account.notices.dismiss('storage_full'), [account, refused]);

  const header = (
    <View style={layout.listHeader}>
      <Card>
        <StorageMeter />
      </Card>
      {active && refused > 0 && (
        <Banner
          tone="warning"
          title={t('states.backup.storage_full')}
          body={t('cloud.refused', { count: refused })}
        />
      )}
      {!active && (
        <Banner
          tone="primary"
          body={t(subscriptionActive ? 'cloud.switchedOff' : 'cloud.lapsed')}
        />
      )}
      {!folders.data && <AwaitingServer query={folders} />}
      {folders.data?.length === 0 && (
        <EmptyState icon="cloud" title={t('cloud.empty.title')} body={t('cloud.empty.body')} />
      )}
    </View>
  );
  return (
    <Screen title={t('cloud.title')}>
      <GroupedList
        groups={projects}
        keyOf={keyOf}
        renderHeading={renderHeading}
        renderRow={renderRow}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

function Project({ folders }: { folders: readonly CloudFolder[] }): ReactNode {
  const { t } = useTranslation();
  const count = folders.reduce((sum, { fileCount }) => sum + fileCount, 0);
  return folders[0] && <ProjectHeading filing={folders[0]} caption={t('cloud.files', { count })} />;
}

function FolderRow({ folder }: { folder: CloudFolder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useApp();
  return (
    <LinkRow
      icon="calendar"
      tone="neutral"
      title={format.day(folder.day)}
      caption={joinFacts(
        t('cloud.files', { count: folder.fileCount }),
        format.bytes(folder.sizeBytes),
      )}
      onPress={() => navigation.navigate('CloudDay', folder)}
    />
  );
}
