import type { CaptureRecord } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import { RowCard, Section } from '../Card';
import { layout } from '../layout';
import { Text } from '../Text';

interface Props {
  record: CaptureRecord;
  projectName: string;
}

/** What was recorded with a capture. */
export function RecordFacts({ record, projectName }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useApp();
  const { projectId, lat, lon, accuracyM, durationMs } = record;
  const missing = t('detail.notRecorded');
  const facts = [
    ['project', useProjectName({ projectId, projectName })],
    ['time', format.siteMoment(record.capturedAt)],
    [
      'coordinates',
      lat === null || lon === null
        ? t('detail.noLocation')
        : `${lat.toFixed(6)}, ${lon.toFixed(6)}`,
    ],
    [
      'accuracy',
      accuracyM === null ? missing : t('common.accuracy', { metres: Math.ceil(accuracyM) }),
    ],
    ['device', record.deviceModel],
    ['osVersion', record.osVersion],
    ['source', t(`detail.source.${record.source}`)],
    [
      'duration',
      record.type === 'photo' ? null : durationMs === null ? missing : format.duration(durationMs),
    ],
    ['size', format.bytes(record.sizeBytes)],
  ] as const;

  return (
    <Section title={t('detail.details')}>
      <RowCard role="group" aria-label={t('detail.details')}>
        {facts.map(
          ([name, value]) =>
            value !== null && (
              <View
                key={name}
                role="group"
                aria-label={t(`detail.fact.${name}`)}
                style={styles.fact}
              >
                <Text muted style={styles.name}>
                  {t(`detail.fact.${name}`)}
                </Text>
                <Text selectable style={layout.fill}>
                  {value}
                </Text>
              </View>
            ),
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.wideGap,
  },
  name: { width: '34%' },
});
