import { useNavigation } from '@react-navigation/native';
import type { User } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useFreshProfile } from '../../hooks/useFreshProfile';

const FEATURES = {
  assistant: { field: 'assistantConsent', route: 'Assistant' },
  calendar: { field: 'calendarConsent', route: 'Calendar' },
} as const;

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useFreshProfile();
  return (
    <ScrollScreen title={t('consent.title')}>
      {!user.subscriptionActive && (
        <Banner
          tone="primary"
          icon="lock"
          title={t('consent.locked.title')}
          body={t('consent.locked.body')}
        >
          <Button
            label={t('consent.locked.action')}
            onPress={() => navigation.navigate('Subscription')}
          />
        </Banner>
      )}
      <Consent feature="assistant" user={user} />
      <Consent feature="calendar" user={user} />
    </ScrollScreen>
  );
}

function Consent({ feature, user }: { feature: keyof typeof FEATURES; user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useApp().account;
  const { field, route } = FEATURES[feature];
  const change = useMutation({
    mutationFn: (given: boolean) => profile.setConsent({ [field]: given }),
  });
  const on = user[field];
  // Consent can be withdrawn with no subscription.
  const locked = !on && !user.subscriptionActive;

  return (
    <RowCard>
      <SwitchRow
        icon={feature}
        title={t(`${feature}.title`)}
        caption={t(`consent.${feature}.caption`)}
        on={on}
        locked={locked}
        busy={change.isPending}
        onChange={(given) => (locked ? navigation.navigate('Subscription') : change.mutate(given))}
      />
      <View style={styles.terms}>
        <Text muted>{t(`consent.${feature}.terms`)}</Text>
        {on && user.subscriptionActive && (
          <Button
            kind="secondary"
            label={t(`consent.${feature}.open`)}
            onPress={() => navigation.navigate(route)}
          />
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.wideGap, padding: 14 },
});
