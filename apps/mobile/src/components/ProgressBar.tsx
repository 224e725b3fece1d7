import { colors, radii, sizes } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  total: number;
  color?: string;
}

/** Rounded down, so that nothing reads as complete before it is. */
export function percentOf(value: number, total: number): number {
  return total > 0 ? Math.min(100, Math.floor((value * 100) / total)) : 0;
}

export function ProgressBar({ label, value, total, color = colors.primary }: Props): ReactNode {
  const percent = percentOf(value, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {value > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${Math.min(1, value / total) * 100}%`, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

/** A bar under its name and its figure. */
export function Meter({ figure, ...bar }: Props & { figure: string }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        <Text muted>{bar.label}</Text>
        <Text variant="row">{figure}</Text>
      </View>
      <ProgressBar {...bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progress, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: sizes.progress, minWidth: sizes.progress, borderRadius: radii.pill },
});
