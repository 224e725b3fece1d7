import type { CaptureState } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useContentPadding } from '../../hooks/useClearance';
import { useShown } from '../../hooks/useShown';
import type { TabProps } from '../../navigation/routes';
import { LibraryList } from './LibraryList';
import { SelectionBar } from './SelectionBar';
import { StateFilters } from './StateFilters';

export function LibraryScreen({ navigation, route }: TabProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const { account, selection } = useApp();
  const { summary } = account.library;
  const padding = useContentPadding();
  const filter = route.params?.filter;
  const loaded = useShown(summary, (figures) => figures.loaded);
  const hasAny = useShown(summary, ({ total }) => total > 0);
  const hasMatches = useShown(
    summary,
    ({ byState, total }) => (filter ? byState[filter] : total) > 0,
  );
  const selecting = useStore(selection, (selected) => selected !== null);
  const setFilter = (state?: CaptureState): void => navigation.setParams({ filter: state });
  useBackButton(selecting, selection.end);

  return (
    <>
      <Screen
        title={t('tabs.Library')}
        action={
          hasAny && (
            <Button
              kind="plain"
              label={t(selecting ? 'common.cancel' : 'library.select')}
              onPress={selecting ? selection.end : selection.begin}
              style={styles.select}
            />
          )
        }
      >
        {!loaded && <Loading label={t('library.loading')} />}
        {hasAny && <StateFilters filter={filter} onChange={setFilter} />}
        {hasMatches && <LibraryList filter={filter} />}
        {loaded && !hasMatches && (
          <ScrollView contentContainerStyle={[padding, styles.empty]}>
            {hasAny && filter ? (
              <EmptyState
                icon="search"
                tone="neutral"
                title={t(`library.none.${filter}`)}
                body={t('library.none.body')}
              >
                <Button kind="secondary" label={t('library.none.action')} onPress={setFilter} />
              </EmptyState>
            ) : (
              <EmptyState
                icon="library"
                title={t('library.empty.title')}
                body={t('library.empty.body')}
              >
                <Button
                  icon="photo"
                  label={t('library.empty.action')}
                  onPress={() => navigation.navigate('Capture')}
                />
              </EmptyState>
            )}
          </ScrollView>
        )}
      </Screen>
      {selecting && <SelectionBar />}
    </>
  );
}

const styles = StyleSheet.create({
  select: { marginRight: -spacing.wideGap },
  empty: { paddingTop: spacing.gap },
});
