import type { CaptureState } from '@sitecairn/contracts';
import { radii, spacing, stateColors } from '@sitecairn/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const STATE_ICONS: Record<CaptureState, IconName> = {
  queued: 'clock',
  uploading: 'upload',
  staged: 'server',
  delivered: 'done',
  failed: 'warning',
  held: 'phone',
};

interface Props {
  label: string;
  icon: IconName;
  tint: { text: string; fill: string };
}

export function Badge({ label, icon, tint }: Props): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: tint.fill }]}>
      <Icon name={icon} size={13} color={tint.text} />
      <Text variant="label" color={tint.text}>
        {label}
      </Text>
    </View>
  );
}

export const StateBadge = memo(function StateBadge({ state }: { state: CaptureState }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`states.name.${state}`)} icon={STATE_ICONS[state]} tint={stateColors[state]} />
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
  },
});
