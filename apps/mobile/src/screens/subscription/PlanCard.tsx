import { CREDITS_PER_MONTH, CREDITS_PER_WEEK, STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { colors, spacing, type Tone } from '@sitecairn/design-tokens';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { usePlanSentence } from '../../hooks/usePlanSentence';
import type { PurchaseResult } from '../../stores/purchase-store';
import { FAILS_OFFLINE } from '../../stores/query-client';

const RESULT_TONES: Record<PurchaseResult, Tone> = {
  subscribed: 'success',
  pending: 'primary',
  cancelled: 'neutral',
  nothing_to_restore: 'neutral',
  unverified: 'warning',
  failed: 'danger',
  restore_failed: 'danger',
  rejected: 'danger',
};

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { account, format, purchases, services } = useApp();
  const subscribed = useStore(account.profile, (user) => user.subscriptionActive);
  const { working, result } = useStore(purchases);
  const offer = useQuery({
    queryKey: ['offer'],
    queryFn: () => services.billing.getOffer(),
    meta: FAILS_OFFLINE,
  });
  const benefits = [
    ['cloud', t('subscription.benefit.backup', { size: format.bytes(STORAGE_QUOTA_BYTES) })],
    [
      'assistant',
      t('subscription.benefit.assistant', { month: CREDITS_PER_MONTH, week: CREDITS_PER_WEEK }),
    ],
    ['calendar', t('subscription.benefit.calendar')],
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Mark size={44} />
        <View style={layout.lines}>
          <Text variant="cardTitle">{t('subscription.name')}</Text>
          <Text color={subscribed ? colors.success : colors.secondary}>{usePlanSentence()}</Text>
        </View>
      </View>

      {offer.isPending && <Text muted>{t('subscription.askingStore')}</Text>}
      {offer.data?.available && (
        <View accessible style={styles.price}>
          <Text variant="title">{offer.data.price}</Text>
          <Text muted>{t('subscription.perMonth')}</Text>
        </View>
      )}
      {offer.data?.available === false && (
        <Banner
          tone="warning"
          title={t('subscription.unavailable.title')}
          body={t('subscription.unavailable.body')}
        />
      )}
      {offer.isError && (
        <Banner role="alert" tone="warning" body={t('subscription.storeSilent')}>
          <Button kind="raised" label={t('common.retry')} onPress={offer.refetch} />
        </Banner>
      )}

      <View style={layout.stack}>
        {benefits.map(([icon, benefit]) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} size={20} color={colors.primary} />
            <Text style={layout.fill}>{benefit}</Text>
          </View>
        ))}
      </View>

      {result && (
        <Banner
          role="status"
          tone={RESULT_TONES[result]}
          title={t(`subscription.result.${result}.title`)}
          body={t(`subscription.result.${result}.body`)}
        />
      )}
      <View style={layout.tightStack}>
        {subscribed ? (
          <Button
            kind="secondary"
            label={t('subscription.manage')}
            onPress={() => attempt(() => services.openUrl(services.billing.manageUrl))}
          />
        ) : (
          <Button
            label={t('subscription.subscribe')}
            disabled={!offer.data?.available || result === 'unverified'}
            busy={working === 'buy'}
            onPress={purchases.buy}
          />
        )}
        <Button
          kind="plain"
          label={t('subscription.restore')}
          busy={working === 'restore'}
          onPress={purchases.restore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card, paddingBottom: spacing.gap },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: 6 },
  benefit: { flexDirection: 'row', gap: spacing.wideGap },
});
