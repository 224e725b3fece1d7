import { colors, radii, sizes, spacing, tones } from '@sitecairn/design-tokens';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { MAX_TEXT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { text: colors.onPrimary, fill: colors.primary },
  secondary: tones.primary,
  plain: { text: colors.link, fill: colors.clear },
  /** For use on a tinted banner. */
  raised: { text: colors.ink, fill: colors.surface },
  caution: tones.danger,
  destructive: { text: colors.onPrimary, fill: colors.danger },
};

interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** For a button whose height cannot grow with the text size. */
  maxTextScale?: number;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  maxTextScale = MAX_TEXT_SCALE,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { text, fill } = disabled ? tones.neutral : KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        layout.tightRow,
        styles.button,
        { backgroundColor: fill },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text
        variant="row"
        color={text}
        centered
        maxFontSizeMultiplier={maxTextScale}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  color?: string;
}

export function IconButton({
  label,
  icon,
  color = colors.ink,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[layout.centered, styles.iconButton, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.wideGap,
    paddingVertical: spacing.gap,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.7 },
  iconButton: { width: sizes.touch, height: sizes.touch, borderRadius: radii.pill },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
