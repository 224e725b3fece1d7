import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { type Group, GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { idsOf, type ReadGroups, useArranged } from '../../hooks/useShown';
import { Overview } from './Overview';
import { TransferRow } from './TransferRow';

const SECTIONS = ['uploading', 'failed', 'queued', 'staged'] as const;

interface Section extends Group<string> {
  key: (typeof SECTIONS)[number];
}

/** Oldest first: those go next, and expire soonest. */
const sectionsOf = (groups: ReadGroups): Section[] =>
  SECTIONS.map((key) => ({ key, rows: idsOf(groups(key)).reverse() })).filter(
    ({ rows }) => rows.length > 0,
  );
const renderRow = (id: string): ReactElement => <TransferRow id={id} />;
const renderHeading = (section: Section): ReactElement => <Heading section={section} />;

export function TransfersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Transfers')}>
      <Queue />
    </Screen>
  );
}

function Queue(): ReactNode {
  return (
    <GroupedList<Section, string>
      groups={useArranged(sectionsOf)}
      keyOf={String}
      renderHeading={renderHeading}
      renderRow={renderRow}
      ListHeaderComponent={Overview}
    />
  );
}

function Heading({ section: { key, rows } }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { actions } = useApp().account;
  const retry = useMutation({ mutationFn: () => actions.retry(rows) });
  return (
    <View style={layout.spread}>
      <SectionTitle inList title={t(`transfers.section.${key}`, { total: rows.length })} />
      {key === 'failed' && (
        <Button
          kind="plain"
          label={t('transfers.retryAll')}
          busy={retry.isPending}
          onPress={retry.mutate}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  retry: { paddingTop: 18, paddingRight: 4 },
});
