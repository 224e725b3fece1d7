import type { HistoryEntry } from '@sitecairn/capture-core';
import { colors, radii, spacing } from '@sitecairn/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export const History = memo(function History({ entries }: { entries: HistoryEntry[] }) {
  const { t } = useTranslation();
  const { format } = useApp();
  return (
    <Section title={t('detail.history')}>
      <Card role="list" aria-label={t('detail.history')} style={styles.card}>
        {entries.map(({ state, at, error, refiledTo }, index) => {
          const latest = index === entries.length - 1;
          return (
            <View key={index} accessible role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <View style={[styles.dot, latest && styles.latest]} />
                {!latest && <View style={styles.line} />}
              </View>
              <View style={[layout.lines, !latest && styles.spaced]}>
                <View style={layout.spread}>
                  <Text variant="row">{t(`states.name.${state}`)}</Text>
                  <Text variant="caption" muted>
                    {format.when(at, 'second')}
                  </Text>
                </View>
                {refiledTo !== undefined && (
                  <Text variant="caption" muted>
                    {t('detail.refiledTo', { project: refiledTo || t('common.temporaryProject') })}
                  </Text>
                )}
                {error && (
                  <Text variant="caption" muted>
                    {t(`states.failure.${error}`)}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </Card>
      <Text variant="caption" muted style={styles.zone}>
        {t('detail.historyZone', { offset: format.offset() })}
      </Text>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  zone: { paddingHorizontal: spacing.tight },
  entry: { flexDirection: 'row', gap: spacing.wideGap },
  rail: { alignItems: 'center', gap: spacing.tight, paddingTop: 5 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  latest: { borderColor: colors.primary, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.card },
});
