import { TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { foldForSearch } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import { useQuery } from '@tanstack/react-query';
import { type ComponentProps, memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { AwaitingServer } from '../../components/EmptyState';
import { ActionRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { useApp } from '../../hooks/useApp';
import { useContentPadding } from '../../hooks/useClearance';

/** Past this many, searching is quicker than scrolling. */
const MOST_SHOWN = 60;

interface Props {
  search: string;
  currentId: string | undefined;
  busyId: string | undefined;
  onChoose(projectId: string): void;
}

type Look = Pick<ComponentProps<typeof ActionRow>, 'icon' | 'tone' | 'title' | 'caption'>;

export const ProjectList = memo(function ProjectList({
  search,
  currentId,
  busyId,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const padding = useContentPadding();
  const projects = useStore(account.projects);
  const refresh = useQuery({
    queryKey: ['projects'],
    queryFn: () => account.projects.refresh().then(() => null),
  });
  const byName = useMemo(
    () =>
      (projects ?? [])
        .map((project) => ({ ...project, folded: foldForSearch(project.name) }))
        .sort((a, b) => (a.folded < b.folded ? -1 : Number(a.folded > b.folded))),
    [projects],
  );

  const words = foldForSearch(search).split(' ');
  const matches = (folded: string): boolean => words.every((word) => folded.includes(word));
  const found = byName.filter(({ folded }) => matches(folded));
  const temporaryName = t('common.temporaryProject');
  const temporaryFound = matches(foldForSearch(temporaryName));

  const option = (id: string, look: Look): ReactNode => (
    <ActionRow
      key={id}
      {...look}
      role="radio"
      aria-checked={id === currentId}
      busy={id === busyId}
      onPress={() => onChoose(id)}
    >
      <Tick on={id === currentId} />
    </ActionRow>
  );

  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('picker.projects')}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, padding]}
    >
      {projects?.length === 0 && <Banner tone="primary" icon="computer" body={t('picker.empty')} />}
      {byName.length > 0 && found.length === 0 && !temporaryFound && (
        <Banner tone="neutral" icon="search" body={t('picker.noMatch')} />
      )}
      {(temporaryFound || found.length === 0) && (
        <RowCard>
          {option(TEMPORARY_PROJECT_ID, {
            icon: 'phone',
            tone: 'warning',
            title: temporaryName,
            caption: t('picker.temporary'),
          })}
        </RowCard>
      )}
      {!projects && <AwaitingServer query={refresh} />}
      {found.length > 0 && (
        <RowCard>
          {found.slice(0, MOST_SHOWN).map(({ id, name, desktopOnlineAt }) =>
            option(id, {
              icon: 'folder',
              title: name,
              caption: desktopOnlineAt
                ? t('picker.computerSeen', { when: format.when(desktopOnlineAt) })
                : t('picker.computerUnseen'),
            }),
          )}
        </RowCard>
      )}
      {found.length > MOST_SHOWN && (
        <Text muted centered>
          {t('picker.more', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
      {projects && refresh.isError && (
        <Text variant="caption" muted centered>
          {t('picker.cached')}
        </Text>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.wideGap, paddingTop: spacing.wideGap },
});
