import { type Filing, TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from './useApp';

/** The project's name of today, or the last known one if it is no longer listed. */
export function useProjectName({ projectId, projectName }: Filing): string {
  const { t } = useTranslation();
  const listedName = useStore(
    useApp().account.projects,
    (projects) => projects?.find(({ id }) => id === projectId)?.name,
  );
  return projectId === TEMPORARY_PROJECT_ID
    ? t('common.temporaryProject')
    : (listedName ?? projectName);
}
