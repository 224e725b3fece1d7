import { colors, radii, shadows, spacing } from '@sitecairn/design-tokens';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a line between them. */
export function RowCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

interface SliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, for lists that draw only the rows in sight. */
export function CardSlice({ first, last, children }: SliceProps): ReactNode {
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

export function SectionTitle({ title, inList }: { title: string; inList?: boolean }): ReactNode {
  return (
    <Text role="heading" variant="label" muted style={[styles.title, inList && styles.listTitle]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.card, gap: spacing.wideGap },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  slice: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  title: { paddingHorizontal: spacing.tight },
  listTitle: { paddingTop: spacing.section, paddingBottom: spacing.gap },
});
