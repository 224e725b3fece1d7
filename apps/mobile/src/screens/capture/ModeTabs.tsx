import { type CaptureType, captureTypeSchema } from '@sitecairn/contracts';
import { cameraColors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface Props {
  mode: CaptureType;
  locked: boolean;
  onChange(mode: CaptureType): void;
}

export function ModeTabs({ mode, locked, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('capture.modes')} style={styles.tabs}>
      {captureTypeSchema.options.map((option) => {
        const selected = option === mode;
        const disabled = locked && !selected;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={selected}
            accessibilityHint={disabled ? t('capture.modeFixed') : undefined}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[styles.tab, disabled && styles.disabled]}
          >
            <View style={[styles.label, selected && styles.selected]}>
              <Text
                variant="row"
                color={selected ? cameraColors.ground : cameraColors.text}
                maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
              >
                {t(`common.type.${option}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'center', paddingVertical: 2 },
  tab: { justifyContent: 'center', minHeight: sizes.touch, paddingHorizontal: 2 },
  disabled: { opacity: 0.35 },
  label: {
    paddingHorizontal: spacing.card,
    paddingVertical: 5,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: cameraColors.accent },
});
