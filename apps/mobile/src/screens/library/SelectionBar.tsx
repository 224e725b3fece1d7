import { useNavigation } from '@react-navigation/native';
import { radii, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { FloatingBar } from '../../components/FloatingBar';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selected = useStore(useApp().selection);
  const count = selected?.size ?? 0;
  return (
    <FloatingBar>
      <Text
        variant="row"
        muted={count === 0}
        maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
        style={styles.count}
      >
        {count === 0 ? t('library.selectSome') : t('library.selected', { count })}
      </Text>
      <Button
        icon="refile"
        label={t('common.refile')}
        maxTextScale={FIXED_CONTROL_SCALE}
        disabled={count === 0}
        onPress={() => navigation.navigate('ProjectPicker', { refile: [...(selected ?? [])] })}
        style={styles.refile}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, paddingHorizontal: spacing.wideGap },
  refile: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.tabBar - 6,
  },
});
