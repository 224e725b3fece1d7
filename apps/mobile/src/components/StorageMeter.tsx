import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { colors } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { Meter } from './ProgressBar';

const NEARLY_FULL_BYTES = STORAGE_QUOTA_BYTES * 0.9;

export function StorageMeter(): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const used = useStore(account.profile, (user) => user.storageUsedBytes);
  return (
    <Meter
      label={t('cloud.storageUsed')}
      figure={t('common.partOf', {
        part: format.bytes(used),
        whole: format.bytes(STORAGE_QUOTA_BYTES),
      })}
      value={used}
      total={STORAGE_QUOTA_BYTES}
      color={used > NEARLY_FULL_BYTES ? colors.warning : colors.primary}
    />
  );
}
