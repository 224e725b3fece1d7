import { spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useShown } from '../../hooks/useShown';
import { NoticeBanner } from './NoticeBanner';
import { WatchPrompt } from './WatchPrompt';

/** What happened by itself and needs the user's eye. Earlier notices show as later ones are dismissed. */
export function Bulletins({ overCamera = false }: { overCamera?: boolean }): ReactNode {
  const { notices, watchPrompt } = useApp().account;
  const notice = useShown(notices, (all) => all[all.length - 1]);
  const watchWaits = useShown(watchPrompt, ({ captureIds }) => captureIds.length > 0);
  if (!notice && !watchWaits) return null;
  return (
    <View style={styles.stack}>
      {watchWaits && <WatchPrompt />}
      {notice && <NoticeBanner notice={notice} brief={overCamera} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap, marginBottom: spacing.gap },
});
