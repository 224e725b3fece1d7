import { CREDITS_PER_MONTH, CREDITS_PER_WEEK, creditsLeft } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../components/Card';
import { Meter } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/Screen';
import { StorageMeter } from '../../components/StorageMeter';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useFreshProfile } from '../../hooks/useFreshProfile';
import { PlanCard } from './PlanCard';

const PERIODS = [
  { period: 'month', whole: CREDITS_PER_MONTH },
  { period: 'week', whole: CREDITS_PER_WEEK },
] as const;

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchases } = useApp();
  const user = useFreshProfile();
  const credits = creditsLeft(user);

  useEffect(() => purchases.acknowledge, [purchases]);

  return (
    <ScrollScreen title={t('subscription.title')}>
      <PlanCard />
      <Section title={t('subscription.usage')}>
        <Card style={styles.meters}>
          {PERIODS.map(({ period, whole }) => (
            <Meter
              key={period}
              label={t(`subscription.credits.${period}`)}
              figure={
                user.subscriptionActive
                  ? t('common.partOf', { part: credits[period], whole })
                  : t('subscription.credits.none')
              }
              value={credits[period]}
              total={whole}
            />
          ))}
          <StorageMeter />
        </Card>
      </Section>
      <Text variant="caption" muted centered>
        {t('subscription.terms')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  meters: { gap: spacing.section },
});
