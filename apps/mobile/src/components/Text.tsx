import { colors, typography } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

export const MAX_TEXT_SCALE = 2;
/** The most that text may grow inside a control of fixed size. */
export const FIXED_CONTROL_SCALE = 1.2;

export function Text({
  variant = 'body',
  color,
  muted,
  centered,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[
        variants[variant],
        muted ? styles.muted : styles.ink,
        centered ? styles.centered : styles.left,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  ink: { color: colors.ink },
  muted: { color: colors.secondary },
  // Stated, so that an Arabic name lines up with the rows around it.
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
