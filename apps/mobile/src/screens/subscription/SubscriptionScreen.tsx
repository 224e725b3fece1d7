import { CREDITS_PER_MONTH, CREDITS_PER_WEEK } from '@sitecairn/contracts';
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

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchases } = useApp();
  const { subscriptionActive, creditsMonth, creditsWeekUsed, storageUsedBytes } = useFreshProfile();
  const credits = [
    { period: 'month', used: creditsMonth, whole: CREDITS_PER_MONTH },
    { period: 'week', used: creditsWeekUsed, whole: CREDITS_PER_WEEK },
  ] as const;

  useEffect(() => purchases.acknowledge, [purchases]);

  return (
    <ScrollScreen title={t('subscription.title')}>
      <PlanCard />
      {(subscriptionActive || storageUsedBytes > 0) && (
        <Section title={t('subscription.usage')}>
          <Card style={styles.meters}>
            {subscriptionActive &&
              credits.map(({ period, used, whole }) => {
                // The week can never give more than the month has left.
                const part = Math.max(0, Math.min(whole - used, CREDITS_PER_MONTH - creditsMonth));
                return (
                  <Meter
                    key={period}
                    label={t(`subscription.credits.${period}`)}
                    figure={t('common.partOf', { part, whole })}
                    value={part}
                    total={whole}
                  />
                );
              })}
            <StorageMeter />
          </Card>
        </Section>
      )}
      <Text variant="caption" muted centered>
        {t('subscription.terms')}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  meters: { gap: spacing.section },
});
