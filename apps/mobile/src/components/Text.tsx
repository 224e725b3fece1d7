import { colors, typography } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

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
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {
          color: color ?? (muted ? colors.secondary : colors.ink),
          // Stated, so that an Arabic name lines up with the rows around it.
          textAlign: centered ? 'center' : 'left',
        },
        style,
      ]}
    />
  );
}
