import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApp } from './useApp';
import { useShown } from './useShown';

interface FreeUpSpace {
  /** How many delivered captures still have a local copy, and their size. */
  count: number;
  size: string;
  busy: boolean;
  /** Deletes those copies once the user agrees. */
  ask(): void;
}

export function useFreeUpSpace(): FreeUpSpace {
  const { t } = useTranslation();
  const { account, dialogs, format, toasts } = useApp();
  const { summary } = account.library;
  const size = useShown(summary, ({ freeableBytes }) => format.bytes(freeableBytes));
  const count = useShown(summary, ({ freeableCount }) => freeableCount);
  const freeUp = useMutation({
    mutationFn: () => account.actions.freeUpSpace(),
    onSuccess: (bytes) => toasts.show(t('settings.freeUp.done', { size: format.bytes(bytes) })),
  });

  function ask(): void {
    dialogs.confirm(
      {
        icon: 'freeUp',
        title: t('settings.freeUp.question', { size }),
        body: t('settings.freeUp.effect', { count }),
        action: t('common.delete'),
        destructive: true,
      },
      freeUp.mutate,
    );
  }

  return { count, size, busy: freeUp.isPending, ask };
}
