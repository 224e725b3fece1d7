import type { Live } from '@sitecairn/capture-core';
import { createStore } from 'zustand/vanilla';
import type { IconName } from '../components/Icon';

export interface Question {
  icon: IconName;
  title: string;
  body: string;
  action: string;
  destructive?: boolean;
}

export interface DialogStore extends Live<Question | null> {
  /** Asks, and runs `onConfirm` once if the user agrees. */
  confirm(question: Question, onConfirm: () => void): void;
  answer(agreed: boolean): void;
}

export function createDialogStore(): DialogStore {
  const { setState, ...open } = createStore<(Question & { onConfirm(): void }) | null>(() => null);
  return {
    ...open,
    confirm: (question, onConfirm) => setState({ ...question, onConfirm }, true),
    answer(agreed) {
      const question = open.getState();
      setState(null, true);
      if (agreed) question?.onConfirm();
    },
  };
}
