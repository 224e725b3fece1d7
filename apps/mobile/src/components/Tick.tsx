import { colors, radii } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';

/** The mark of a checkbox or radio. The control around it has the role. */
export function Tick({ on }: { on: boolean }): ReactNode {
  return (
    <View style={[layout.centered, styles.ring, on && styles.on]}>
      {on && <Icon name="check" size={15} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
});
