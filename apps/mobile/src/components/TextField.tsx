import { colors, radii, sizes, spacing, typography } from '@sitecairn/design-tokens';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { MAX_TEXT_SCALE } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  invalid?: boolean;
}

export function TextField({ label, icon, invalid, ...input }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.danger : focused ? colors.primary : colors.outline;
  return (
    <View style={[layout.tightRow, styles.field, { borderColor }]}>
      {icon && <Icon name={icon} size={18} color={colors.secondary} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance="light"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[layout.fill, styles.input]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: spacing.wideGap,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  // The field's border shows the focus.
  input: {
    ...typography.input,
    minHeight: sizes.touch - 2,
    padding: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
