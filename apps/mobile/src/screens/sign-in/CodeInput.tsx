import { SIGN_IN_CODE_LENGTH } from '@sitecairn/contracts';
import { colors, radii, typography } from '@sitecairn/design-tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '../../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';

const PLACES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, place) => place);

interface Props {
  code: string;
  invalid: boolean;
  onChange(typed: string): void;
}

/** Six boxes under one real input, so that paste and autofill work. */
export function CodeInput({ code, invalid, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[
              layout.centered,
              styles.box,
              focused && place === code.length && styles.next,
              invalid && styles.invalid,
            ]}
          >
            <Text variant="code" maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="light"
        selectionColor={colors.clear}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 52,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touch, and so offers no Paste, to a view that is wholly transparent.
  input: { ...typography.input, width: '100%', opacity: 0.02, color: colors.surface },
});
