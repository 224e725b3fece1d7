import type { RefileResult } from '@sitecairn/capture-core';
import { sizes, spacing } from '@sitecairn/design-tokens';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Meter } from '../../components/ProgressBar';
import { TextField } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { joinSentences } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectList } from './ProjectList';
import { Sheet } from './Sheet';

/** A move of fewer captures is over before a count could be read. */
const PROGRESS_STEP = 100;

function refileSentence(t: TFunction, { moved, refused }: RefileResult): string {
  return joinSentences(
    moved > 0 && t('picker.moved', { count: moved }),
    refused > 0 && t('picker.refused', { count: refused }),
  );
}

export function ProjectPickerScreen({
  navigation,
  route,
}: ScreenProps<'ProjectPicker'>): ReactNode {
  const { t } = useTranslation();
  const { account, selection, toasts } = useApp();
  const { actions, library, settings } = account;
  const refile = route.params?.refile;
  const [search, setSearch] = useState('');
  // A typed letter shows at once, and a long list follows.
  const listedSearch = useDeferredValue(search);
  const [currentId] = useState(() => {
    if (!refile) return settings.getState().activeProjectId;
    const [only, ...others] = new Set(refile.map((id) => library.get(id)?.projectId));
    return others.length === 0 ? only : undefined;
  });

  const [done, setDone] = useState(0);

  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  const { isPending, mutate, variables } = useMutation({
    async mutationFn(projectId: string) {
      if (!refile) return settings.setActiveProject(projectId);
      const result = await actions.refile(refile, projectId, (count) => {
        if (count % PROGRESS_STEP === 0) setDone(count);
      });
      selection.end();
      toasts.show(refileSentence(t, result), result.refused > 0 ? 'problem' : 'done');
    },
    // The keyboard would hide the toast of a failure.
    onMutate: () => Keyboard.dismiss(),
    onSuccess: close,
    onSettled: () => setDone(0),
  });

  const choose = useCallback(
    (projectId: string) => {
      if (!isPending) mutate(projectId);
    },
    [isPending, mutate],
  );

  return (
    <Sheet title={t(refile ? 'picker.refileTitle' : 'picker.title')} onClose={close}>
      <View style={styles.search}>
        {refile && done > 0 ? (
          <Meter
            label={t('picker.moving')}
            figure={t('picker.progress', { done, total: refile.length })}
            value={done}
            total={refile.length}
          />
        ) : (
          <TextField
            role="searchbox"
            icon="search"
            label={t('picker.search')}
            placeholder={t('picker.search')}
            value={search}
            onChangeText={setSearch}
            autoCorrect={false}
            enterKeyHint="search"
          />
        )}
      </View>
      <ProjectList
        search={listedSearch}
        currentId={currentId}
        busyId={isPending ? variables : undefined}
        onChoose={choose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {
    justifyContent: 'center',
    minHeight: sizes.touch + spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.tight,
  },
});
