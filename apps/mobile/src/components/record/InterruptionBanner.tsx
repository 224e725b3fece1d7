import type { CaptureRecord } from '@sitecairn/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { en } from '../../i18n/locales/en';
import { Banner } from '../Banner';

const reasons = en.states.interruption;
/** A backup may come from a later version of the app, with a reason that this one does not know. */
const isKnown = (reason: string | null): reason is keyof typeof reasons =>
  Object.keys(reasons).some((known) => known === reason);

export function InterruptionBanner({ record }: { record: CaptureRecord }): ReactNode {
  const { t } = useTranslation();
  const { interrupted, interruptReason, type } = record;
  if (!interrupted) return null;
  return (
    <Banner
      tone="warning"
      title={t(`states.interrupted.${type}`)}
      body={t(`states.interruption.${isKnown(interruptReason) ? interruptReason : 'system'}`)}
    />
  );
}
