import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { ActionRow, InfoRow } from '../../components/Row';
import { useApp } from '../../hooks/useApp';
import { useFreeUpSpace } from '../../hooks/useFreeUpSpace';
import { useShown } from '../../hooks/useShown';
import { joinFacts } from '../../i18n/format';

export function PhoneStorage(): ReactNode {
  const { t } = useTranslation();
  const { account, core, format } = useApp();
  const { summary } = account.library;
  const used = useShown(summary, ({ loaded, localBytes }) =>
    loaded ? format.bytes(localBytes) : null,
  );
  const { count, size, busy, ask } = useFreeUpSpace();
  const free = useShown(core.space, ({ freeBytes }) =>
    freeBytes === null ? null : format.bytes(freeBytes),
  );
  const freeable =
    count > 0 ? t('settings.freeUp.caption', { count, size }) : t('settings.freeUp.nothing');

  return (
    <Section title={t('settings.phone')}>
      <RowCard>
        <InfoRow
          icon="storage"
          tone="neutral"
          title={t('settings.space.title')}
          caption={
            used
              ? joinFacts(
                  t('settings.space.used', { size: used }),
                  free && t('settings.space.free', { size: free }),
                )
              : t('common.loading')
          }
        />
        <ActionRow
          icon="freeUp"
          title={t('settings.freeUp.title')}
          caption={used ? freeable : t('common.loading')}
          disabled={count === 0}
          busy={busy}
          onPress={ask}
        />
      </RowCard>
    </Section>
  );
}
