import type { CaptureRecord } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../hooks/useApp';
import { joinFacts } from '../i18n/format';
import { layout } from './layout';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  media: Pick<CaptureRecord, 'type' | 'capturedAt' | 'durationMs' | 'sizeBytes'>;
  thumbnailUri: string | null;
  /** What a screen reader says after the type and the time. */
  spoken?: string;
  badge?: ReactNode;
  /** More lines beside the thumbnail. */
  notes?: ReactNode;
  end?: ReactNode;
  /** Lines under the thumbnail, at full width. */
  children?: ReactNode;
}

/** A capture in a list: its picture, type and time. */
export function MediaRow({
  media,
  thumbnailUri,
  spoken,
  badge,
  notes,
  end,
  children,
  style,
  ...press
}: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useApp();
  const { capturedAt, durationMs, sizeBytes } = media;
  const type = t(`common.type.${media.type}`);
  const time = format.siteTime(capturedAt);
  return (
    <Touchable
      aria-label={[type, time, spoken].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...press}
    >
      <View style={layout.row}>
        <Thumbnail type={media.type} uri={thumbnailUri} />
        <View style={layout.lines}>
          <View style={layout.spread}>
            <Text variant="row">{type}</Text>
            {badge}
          </View>
          <Text variant="caption" muted>
            {joinFacts(
              time,
              durationMs !== null && format.duration(durationMs),
              format.bytes(sizeBytes),
            )}
          </Text>
          {notes}
        </View>
        {end}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.gap, paddingHorizontal: spacing.wideGap, paddingVertical: 10 },
});
