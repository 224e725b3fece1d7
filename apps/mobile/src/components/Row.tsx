import { colors, radii, sizes, spacing, type Tone } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  /** What ends the row. */
  children?: ReactNode;
}

function RowContent({
  icon,
  tone,
  title,
  caption,
  children,
  dimmed,
}: RowProps & { dimmed?: boolean }): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <IconTile icon={icon} tone={dimmed ? 'neutral' : tone} />
      <View style={layout.lines}>
        <Text
          variant="row"
          muted={dimmed}
          color={tone === 'danger' && !dimmed ? colors.danger : undefined}
        >
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" muted>
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function InfoRow(props: RowProps): ReactNode {
  return (
    <View accessible>
      <RowContent {...props} />
    </View>
  );
}

interface ActionRowProps extends RowProps, Pick<TouchableProps, 'role' | 'aria-checked'> {
  onPress(): void;
  /** The caption should then say why. */
  disabled?: boolean;
  busy?: boolean;
}

export function ActionRow({
  onPress,
  disabled,
  busy,
  role = 'button',
  'aria-checked': checked,
  children,
  ...row
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={row.title}
      aria-checked={checked}
      aria-busy={busy}
      accessibilityHint={row.caption}
      disabled={disabled || busy}
      onPress={() => onPress()}
    >
      <RowContent {...row} dimmed={disabled}>
        {busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : children}
      </RowContent>
    </Touchable>
  );
}

/** Leads to another screen. */
export function LinkRow(props: ActionRowProps): ReactNode {
  return (
    <ActionRow {...props}>
      <Icon name="next" size={18} color={colors.secondary} />
    </ActionRow>
  );
}

interface SwitchRowProps extends RowProps {
  on: boolean;
  onChange(on: boolean): void;
  locked?: boolean;
  busy?: boolean;
}

/** The whole row is the target, and the switch moves only once the change has really been made. */
export function SwitchRow({ on, onChange, locked, ...row }: SwitchRowProps): ReactNode {
  return (
    <ActionRow {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[layout.centered, styles.thumb]}>
          {locked && <Icon name="lock" size={13} color={colors.secondary} />}
        </View>
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: 14, paddingVertical: spacing.wideGap },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
