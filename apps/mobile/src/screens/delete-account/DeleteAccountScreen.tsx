import type { Capture } from '@sitecairn/capture-core';
import { captureStateSchema } from '@sitecairn/contracts';
import { sizes, spacing } from '@sitecairn/design-tokens';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { idsOf, type ReadGroups, useArranged } from '../../hooks/useShown';
import { UndeliveredRow } from './UndeliveredRow';

const UNDELIVERED = captureStateSchema.exclude(['delivered']).options;
const NONE: ReadonlySet<string> = new Set();

const keyOf = ({ id }: Capture): string => id;
const undeliveredOf = (groups: ReadGroups): string[] =>
  UNDELIVERED.flatMap((state) => idsOf(groups(state)));

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, core, dialogs } = useApp();
  const loaded = useStore(account.library.summary, (figures) => figures.loaded);
  const undelivered = useArranged(undeliveredOf);
  const [shared, setShared] = useState(NONE);
  // By id, so that a capture which arrives after the tick is not given up unseen.
  const [discarded, setDiscarded] = useState(NONE);
  const unshared = undelivered.filter((id) => !shared.has(id));
  const released = unshared.every((id) => discarded.has(id));
  const erase = useMutation({
    mutationFn: () => core.deleteAccount(new Set([...shared, ...discarded])),
  });

  const groups = useMemo(() => {
    const rows = undelivered.flatMap((id) => account.library.get(id) ?? []);
    return rows.length > 0 ? [{ key: 'undelivered', rows }] : [];
  }, [account, undelivered]);
  const renderHeading = useCallback(
    () => <SectionTitle inList title={t('deleteAccount.list')} />,
    [t],
  );
  const renderRow = useCallback(
    (capture: Capture) => (
      <UndeliveredRow
        capture={capture}
        shared={shared.has(capture.id)}
        onShared={(done) => setShared((ids) => new Set(ids).add(done))}
      />
    ),
    [shared],
  );

  function ask(): void {
    dialogs.confirm(
      {
        icon: 'delete',
        title: t('deleteAccount.question'),
        body: t('deleteAccount.lastWarning'),
        action: t('common.deleteForGood'),
        destructive: true,
      },
      erase.mutate,
    );
  }

  const header = (
    <View style={layout.listHeader}>
      <Banner
        tone="danger"
        icon="delete"
        title={t('deleteAccount.effect.title')}
        body={t('deleteAccount.effect.body')}
      />
      {!loaded && <Loading label={t('library.loading')} />}
      {unshared.length > 0 && (
        <Banner
          tone="warning"
          title={t('deleteAccount.undelivered', { count: undelivered.length })}
          body={t('deleteAccount.shareOrDiscard')}
        />
      )}
    </View>
  );
  return (
    <Screen title={t('deleteAccount.title')}>
      <GroupedList
        groups={groups}
        keyOf={keyOf}
        renderHeading={renderHeading}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.note}>
            <SubscriptionNote />
          </View>
        }
      />
      <Footer>
        {unshared.length > 0 && (
          <Touchable
            role="checkbox"
            aria-checked={released}
            onPress={() => setDiscarded(released ? NONE : new Set(unshared))}
            style={[layout.row, styles.discard]}
          >
            <Tick on={released} />
            <Text style={layout.fill}>
              {t('deleteAccount.discard', { count: unshared.length })}
            </Text>
          </Touchable>
        )}
        <Button
          kind="destructive"
          label={t('deleteAccount.title')}
          disabled={!loaded || !released}
          busy={erase.isPending}
          onPress={ask}
        />
      </Footer>
    </Screen>
  );
}

function SubscriptionNote(): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { account, services } = useApp();
  const subscribed = useStore(account.profile, (user) => user.subscriptionActive);
  return (
    <Banner tone={subscribed ? 'warning' : 'primary'} body={t('deleteAccount.subscription')}>
      {subscribed && (
        <Button
          kind="raised"
          label={t('subscription.manage')}
          onPress={() => attempt(() => services.openUrl(services.billing.manageUrl))}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.wideGap },
  discard: { minHeight: sizes.touch },
});
