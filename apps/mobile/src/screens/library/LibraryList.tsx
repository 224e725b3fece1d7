import { useNavigation } from '@react-navigation/native';
import { type ProjectGroup, TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import type { CaptureState } from '@sitecairn/contracts';
import { colors, sizes } from '@sitecairn/design-tokens';
import { memo, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { type Group, GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { ProjectHeading } from '../../components/ProjectHeading';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import { idsOf, type ReadGroups, useArranged } from '../../hooks/useShown';
import { LibraryRow } from './LibraryRow';

/** A project's heading, which has no rows of its own, or one of its days. */
type Shelf = Group<string> & ({ project: ProjectGroup } | { day: string });

/** A project of more captures than this can be folded, to reach the ones under it. */
const SCREENFUL = 8;

function shelvesOf(projects: ProjectGroup[], folded: Record<string, boolean>): Shelf[] {
  return projects.flatMap((project) => [
    { key: project.projectId, rows: [], project },
    ...(folded[project.projectId] ? [] : project.days).map(({ day, captureIds }) => ({
      key: `${project.projectId} ${day}`,
      rows: captureIds,
      day,
    })),
  ]);
}

const renderRow = (id: string): ReactElement => <LibraryRow id={id} />;

export const LibraryList = memo(function LibraryList({
  filter,
}: {
  filter: CaptureState | undefined;
}) {
  const { library } = useApp().account;
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const shelves = useArranged(
    useCallback((groups: ReadGroups) => shelvesOf(groups(filter), folded), [filter, folded]),
  );
  const renderHeading = useCallback(
    (shelf: Shelf) =>
      'project' in shelf ? (
        <ProjectShelf
          project={shelf.project}
          folded={folded[shelf.key] ?? false}
          onFold={() => setFolded({ ...folded, [shelf.key]: !folded[shelf.key] })}
        />
      ) : (
        <DayShelf day={shelf.day} ids={shelf.rows} />
      ),
    [folded],
  );
  return (
    <GroupedList<Shelf, string>
      groups={shelves}
      subject={filter}
      keyOf={String}
      lookOf={(id) => library.get(id)?.type}
      renderHeading={renderHeading}
      renderRow={renderRow}
    />
  );
});

interface ProjectShelfProps {
  project: ProjectGroup;
  folded: boolean;
  onFold(): void;
}

function ProjectShelf({ project, folded, onFold }: ProjectShelfProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useProjectName(project);
  const selecting = useStore(useApp().selection, (selected) => selected !== null);
  return (
    <ProjectHeading filing={project} caption={t('common.captures', { count: project.count })}>
      {!selecting && project.projectId === TEMPORARY_PROJECT_ID && (
        <Button
          kind="secondary"
          label={t('library.fileAll')}
          onPress={() => navigation.navigate('ProjectPicker', { refile: idsOf([project]) })}
        />
      )}
      {(folded || project.count > SCREENFUL) && (
        <IconButton
          label={t('library.capturesOf', { name })}
          aria-expanded={!folded}
          icon={folded ? 'next' : 'expand'}
          color={colors.secondary}
          onPress={onFold}
        />
      )}
      {selecting && <SelectAll name={name} ids={idsOf([project])} />}
    </ProjectHeading>
  );
}

function DayShelf({ day, ids }: { day: string; ids: readonly string[] }): ReactNode {
  const name = useApp().format.day(day);
  return (
    <View style={styles.day}>
      <SectionTitle title={name} />
      <SelectAll name={name} ids={ids} />
    </View>
  );
}

function SelectAll({ name, ids }: { name: string; ids: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { selection } = useApp();
  const ticked = useStore(selection, (selected) => selected && ids.every((id) => selected.has(id)));
  if (ticked === null) return null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={t('library.selectAll', { name })}
      onPress={() => selection.toggle(ids)}
      style={[layout.centered, styles.selectAll]}
    >
      <Tick on={ticked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
  },
  selectAll: { width: sizes.touch + 2, height: sizes.touch },
});
