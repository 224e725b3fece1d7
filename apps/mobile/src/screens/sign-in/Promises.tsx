import { spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

const PROMISES = ['offline', 'verify', 'computer'] as const;

/** What the app does, for someone who opens it for the first time. */
export function Promises(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.promises}>
      {PROMISES.map((name) => (
        <View key={name} style={styles.promise}>
          <IconTile icon={name} />
          <Text variant="caption" muted centered>
            {t(`signIn.promise.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  promises: { flexDirection: 'row', justifyContent: 'space-evenly', gap: spacing.gap },
  promise: { flex: 1, maxWidth: 100, alignItems: 'center', gap: spacing.gap },
});
