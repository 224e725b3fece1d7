import type { CloudFile } from '@sitecairn/contracts';
import { colors } from '@sitecairn/design-tokens';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { AwaitingServer, EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MediaRow } from '../../components/MediaRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import type { ScreenProps } from '../../navigation/routes';
import { LISTINGS_KEY } from './cloud-keys';

const keyOf = ({ capture }: CloudFile): string => capture.captureId;

/** One project's backups of one day. */
export function CloudDayScreen({ navigation, route }: ScreenProps<'CloudDay'>): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const { projectId, projectName, day } = route.params;
  const listing = useInfiniteQuery({
    queryKey: [...LISTINGS_KEY, projectId, day],
    queryFn: ({ pageParam }) => account.cloud.listFiles({ projectId, day, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  const { data, hasNextPage, isFetching, isError } = listing;
  const groups = useMemo(
    () => [{ key: day, rows: data?.pages.flatMap(({ files }) => files) ?? [] }],
    [data, day],
  );
  const renderRow = useCallback(
    ({ capture, thumbnailUrl }: CloudFile) => (
      <MediaRow
        media={capture}
        thumbnailUri={thumbnailUrl}
        end={<Icon name="next" size={18} color={colors.secondary} />}
        onPress={() => navigation.navigate('CloudPreview', { id: capture.captureId, projectName })}
      />
    ),
    [navigation, projectName],
  );

  return (
    <Screen title={format.day(day)} subtitle={useProjectName(route.params)}>
      <GroupedList
        groups={groups}
        keyOf={keyOf}
        renderRow={renderRow}
        onEndReached={() => hasNextPage && !isFetching && !isError && void listing.fetchNextPage()}
        ListFooterComponent={
          <View style={layout.listHeader}>
            {!data && <AwaitingServer query={listing} />}
            {hasNextPage && (
              <AwaitingServer
                query={{ error: listing.error, isFetching, refetch: listing.fetchNextPage }}
              />
            )}
            {data?.pages[0]?.files.length === 0 && (
              <EmptyState
                icon="cloud"
                tone="neutral"
                title={t('cloud.emptyDay.title')}
                body={t('cloud.emptyDay.body')}
              >
                <Button
                  kind="secondary"
                  label={t('cloud.emptyDay.action')}
                  onPress={navigation.goBack}
                />
              </EmptyState>
            )}
          </View>
        }
      />
    </Screen>
  );
}
