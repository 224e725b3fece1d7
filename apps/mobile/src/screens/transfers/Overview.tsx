import { useNavigation } from '@react-navigation/native';
import { colors, spacing } from '@sitecairn/design-tokens';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { LinkRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useShown } from '../../hooks/useShown';

const OBSTACLE_ICONS = {
  paused: 'pause',
  offline: 'offline',
  needs_wifi: 'wifi',
  silent: 'cloudOff',
} as const;

/** Everything above the queue: what holds it up, its totals, and what will never join it by itself. */
export function Overview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, transfers } = useApp().account;
  const obstacle = useShown(
    transfers,
    (status) => status.obstacle ?? (status.serverAnswers ? null : 'silent'),
  );
  const loaded = useShown(library.summary, (figures) => figures.loaded);
  const held = useShown(library.summary, ({ byState }) => byState.held);
  const delivered = useShown(
    library.summary,
    ({ byState, total }) => total > 0 && byState.delivered === total,
  );
  const idle = useShown(library.summary, ({ byState, total }) => byState.delivered === total);

  return (
    <View style={layout.listHeader}>
      {obstacle && (
        <Banner
          role="status"
          tone="warning"
          icon={OBSTACLE_ICONS[obstacle]}
          title={t(`transfers.obstacle.${obstacle}.title`)}
          body={t(`transfers.obstacle.${obstacle}.body`)}
        />
      )}
      {loaded ? <Summary /> : <Loading label={t('library.loading')} />}
      {held > 0 && (
        <RowCard>
          <LinkRow
            icon="phone"
            tone="warning"
            title={t('transfers.held', { count: held })}
            caption={t('transfers.fileHeld', { count: held })}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Library', params: { filter: 'held' } })
            }
          />
        </RowCard>
      )}
      {loaded && idle && (
        <EmptyState
          icon={delivered ? 'done' : 'transfers'}
          tone={delivered ? 'success' : 'primary'}
          title={t(`transfers.${delivered ? 'delivered' : 'empty'}.title`)}
          body={t(`transfers.${delivered ? 'delivered' : 'empty'}.body`)}
        >
          <Button
            kind="secondary"
            icon="photo"
            label={t('library.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
          />
        </EmptyState>
      )}
    </View>
  );
}

function Summary(): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { account, core } = useApp();
  const { settings } = account;
  const link = useStore(core.connection, ({ online, wifi }) =>
    !online ? 'offline' : wifi ? 'wifi' : 'mobileData',
  );
  const paused = useStore(settings, (values) => values.paused);

  return (
    <Card role="group" aria-label={t('transfers.summary')}>
      <Figures />
      <View style={[layout.spread, styles.footer]}>
        <View style={layout.tightRow}>
          <Icon
            name={link}
            size={18}
            color={link === 'offline' ? colors.warning : colors.success}
          />
          <Text>{t(`transfers.link.${link}`)}</Text>
        </View>
        <Button
          kind={paused ? 'primary' : 'secondary'}
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'transfers.resume' : 'transfers.pause')}
          onPress={() => attempt(() => settings.setPaused(!paused))}
        />
      </View>
    </Card>
  );
}

function Figures(): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const { library, transfers } = account;
  const speed = useShown(transfers, (status) => status.bytesPerSecond);
  const { byState, outgoingCount, outgoingBytes } = useShown(library.summary, (figures) => figures);
  const figures = [
    ['files', String(outgoingCount)],
    ['bytes', format.bytes(outgoingBytes)],
    [
      'speed',
      speed > 0 ? t('formats.perSecond', { amount: format.bytes(speed) }) : t('transfers.noSpeed'),
    ],
  ] as const;

  return (
    <View style={styles.figures}>
      {figures.map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <Text variant="caption" muted>
            {t(`transfers.figure.${name}`)}
          </Text>
          <Text variant="header">{value}</Text>
        </View>
      ))}
      {byState.uploading > 0 && (
        <Text variant="caption" muted style={styles.timeLeft}>
          {speed > 0 ? timeLeft(t, outgoingBytes / speed) : t('transfers.timeLeft.unknown')}
        </Text>
      )}
    </View>
  );
}

function timeLeft(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('transfers.timeLeft.short');
  const minutes = Math.round(seconds / 60);
  return minutes < 90
    ? t('transfers.timeLeft.minutes', { minutes })
    : t('transfers.timeLeft.hours', { hours: Math.round(minutes / 60) });
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  figure: { flexGrow: 1, minWidth: '28%' },
  timeLeft: { width: '100%' },
  footer: {
    paddingTop: spacing.wideGap,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
