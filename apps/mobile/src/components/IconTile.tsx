import { radii, sizes, type Tone, tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'primary', large }: Props): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <View style={[layout.centered, large ? styles.large : styles.small, { backgroundColor: fill }]}>
      <Icon name={icon} size={large ? 26 : 19} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  small: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  large: { width: sizes.emptyTile, height: sizes.emptyTile, borderRadius: radii.card },
});
