import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowCard, Section } from '../../components/Card';
import { InfoRow, LinkRow, SwitchRow } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useCloudAccess } from '../../hooks/useCloudAccess';
import { usePlanSentence } from '../../hooks/usePlanSentence';
import { joinFacts } from '../../i18n/format';
import { PhoneStorage } from './PhoneStorage';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account, core, services } = useApp();
  const { settings } = account;
  const { copyToPhotos, wifiOnly } = useStore(settings);
  const email = useStore(account.profile, (user) => user.email);
  const watchStatus = useStore(core.watchStatus);

  return (
    <ScrollScreen title={t('tabs.Settings')}>
      <RowCard>
        <InfoRow
          icon="account"
          title={email ?? t('settings.account')}
          caption={t('settings.signedIn')}
        />
        <LinkRow
          icon="subscription"
          title={t('subscription.title')}
          caption={usePlanSentence()}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowCard>

      <Section title={t('settings.captures')}>
        <RowCard>
          <SwitchRow
            icon="photoCopy"
            title={t('settings.copyToPhotos.title')}
            caption={t('settings.copyToPhotos.caption')}
            on={copyToPhotos}
            onChange={(on) => attempt(() => settings.setCopyToPhotos(on))}
          />
          <SwitchRow
            icon="wifi"
            title={t('settings.wifiOnly.title')}
            caption={t('settings.wifiOnly.caption')}
            on={wifiOnly}
            onChange={(on) => attempt(() => settings.setWifiOnly(on))}
          />
          <InfoRow
            icon="watch"
            tone={watchStatus === 'connected' ? 'success' : 'neutral'}
            title={t('settings.watch.title')}
            caption={t(`settings.watch.${watchStatus ?? 'checking'}`)}
          />
        </RowCard>
      </Section>

      <CloudSection />
      <PhoneStorage />

      <Section title={t('settings.account')}>
        <RowCard>
          <SignOutRow />
          <LinkRow
            icon="delete"
            tone="danger"
            title={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowCard>
      </Section>

      <Text variant="caption" muted centered>
        {t('settings.version', { version: services.appVersion })}
      </Text>
    </ScrollScreen>
  );
}

function CloudSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account, format } = useApp();
  const { library, profile, settings } = account;
  const { subscriptionActive, storageUsedBytes, assistantConsent, calendarConsent } =
    useStore(profile);
  const on = useStore(settings, (values) => values.cloudBackup);
  const full = useStore(library.summary, ({ byBackupState }) => byBackupState.storage_full > 0);
  const access = useCloudAccess();
  const whenOn = subscriptionActive ? (full ? 'full' : 'on') : 'lapsed';
  const status = on ? whenOn : subscriptionActive ? 'off' : 'locked';

  return (
    <Section title={t('settings.cloud')}>
      <RowCard>
        <SwitchRow
          icon="cloud"
          tone={status === 'full' || status === 'lapsed' ? 'warning' : 'primary'}
          title={t('settings.backup.title')}
          caption={t(`settings.backup.${status}`)}
          on={on}
          locked={status === 'locked'}
          onChange={(wanted) =>
            status === 'locked'
              ? navigation.navigate('Subscription')
              : attempt(() => settings.setCloudBackup(wanted))
          }
        />
        {access !== 'hidden' && (
          <LinkRow
            icon="folder"
            title={t('cloud.title')}
            caption={t('settings.cloudUsed', { size: format.bytes(storageUsedBytes) })}
            onPress={() => navigation.navigate('CloudFiles')}
          />
        )}
        <LinkRow
          icon="assistant"
          title={t('consent.title')}
          caption={
            subscriptionActive
              ? joinFacts(
                  t(`settings.assistant.${assistantConsent ? 'on' : 'off'}`),
                  t(`settings.calendar.${calendarConsent ? 'on' : 'off'}`),
                )
              : t('settings.backup.locked')
          }
          onPress={() => navigation.navigate('Consent')}
        />
      </RowCard>
    </Section>
  );
}
