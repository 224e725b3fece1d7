import { cameraColors, radii, shadows, sizes, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useApp } from '../hooks/useApp';
import { useTabBarEdges } from '../hooks/useClearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const CAMERA_CONTROLS_HEIGHT = sizes.shutter + sizes.touch + spacing.card;
const LOOKS = {
  done: { icon: 'done', color: cameraColors.accent, showMs: 3500 },
  problem: { icon: 'warning', color: cameraColors.warning, showMs: 8000 },
} as const;

export function Toast({ overCamera }: { overCamera: boolean }): ReactNode {
  const { toasts } = useApp();
  const toast = useStore(toasts);
  const bottom = useTabBarEdges().top + spacing.wideGap + (overCamera ? CAMERA_CONTROLS_HEIGHT : 0);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toasts.clear, LOOKS[toast.kind].showMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { icon, color } = LOOKS[toast.kind];
  return (
    <View role="status" style={[layout.row, layout.untouchable, styles.toast, { bottom }]}>
      <Icon name={icon} size={20} color={color} />
      <Text color={cameraColors.text} style={layout.fill}>
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: cameraColors.panel,
    boxShadow: shadows.floating,
  },
});
