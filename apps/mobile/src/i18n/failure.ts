import { failureCodeOf } from '@sitecairn/capture-core';
import type { TFunction } from 'i18next';
import { en } from './locales/en';

const hasSentence = (code: string): code is keyof typeof en.errors => code in en.errors;

/** Refusals that the user can do nothing particular about share one sentence. */
export function failureSentence(t: TFunction, error: unknown): string {
  const code = failureCodeOf(error);
  return t(`errors.${hasSentence(code) ? code : 'internal'}`);
}
