import type { RecoveryEntry } from '@sitecairn/capture-core';
import { dayOf } from '@sitecairn/contracts';
import { colors, radii, spacing, tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useProjectName } from '../../hooks/useProjectName';
import { joinFacts } from '../../i18n/format';

const LOOKS = {
  lost: { icon: 'noFile', tint: tones.danger },
  partial: { icon: 'warning', tint: tones.warning },
  recovered: { icon: 'done', tint: tones.success },
} as const;
/** Those recovered whole need no reading, so a long run of them is counted instead. */
const MOST_WHOLE_SHOWN = 20;

export function RecoveryReport({ onDismissed }: { onDismissed(): void }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { recovery } = useApp().account;
  const entries = useStore(recovery);
  const withOutcome = (wanted: RecoveryEntry['outcome']): RecoveryEntry[] =>
    entries.filter(({ outcome }) => outcome === wanted);
  const shown = [
    ...withOutcome('lost'),
    ...withOutcome('partial'),
    ...withOutcome('recovered').slice(0, MOST_WHOLE_SHOWN),
  ];

  function dismiss(): void {
    attempt(recovery.dismiss);
    onDismissed();
  }

  return (
    <Dialog
      icon="recovery"
      title={t('recovery.title')}
      body={t('recovery.body')}
      onClose={dismiss}
      buttons={<Button label={t('common.dismiss')} onPress={dismiss} />}
    >
      <View role="list" style={layout.tightStack}>
        {shown.map((entry) => (
          <Entry key={entry.captureId} entry={entry} />
        ))}
      </View>
      {entries.length > shown.length && (
        <Text muted centered>
          {t('recovery.more', { count: entries.length - shown.length })}
        </Text>
      )}
    </Dialog>
  );
}

function Entry({ entry }: { entry: RecoveryEntry }): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const { captureId, capturedAt, outcome, recoveredDurationMs, type } = entry;
  const reason = account.library.get(captureId)?.interruptReason;
  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={layout.spread}>
        <Text variant="row">
          {joinFacts(
            t(`common.type.${type}`),
            recoveredDurationMs !== null && format.duration(recoveredDurationMs),
          )}
        </Text>
        <Badge label={t(`recovery.outcome.${outcome}`)} {...LOOKS[outcome]} />
      </View>
      <View>
        <Text variant="caption" muted>
          {joinFacts(format.day(dayOf(capturedAt)), format.siteTime(capturedAt))}
        </Text>
        <Text variant="caption" muted numberOfLines={1}>
          {useProjectName(entry)}
        </Text>
      </View>
      <Text variant="caption">
        {t(reason ? `states.interruption.${reason}` : `recovery.meaning.${outcome}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: spacing.tight,
    padding: spacing.wideGap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
});
