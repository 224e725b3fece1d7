import { cameraColors, colors, radii, spacing, tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FloatingBar } from '../components/FloatingBar';
import { Icon, type IconName } from '../components/Icon';
import { layout } from '../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp } from '../hooks/useApp';
import { useIsFilming } from '../hooks/useRecording';
import type { TabRoutes } from './routes';
import { useTransfersMark } from './useTransfersMark';

type TabName = keyof TabRoutes;

const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Capture', icon: 'photo' },
  { name: 'Library', icon: 'library' },
  { name: 'Transfers', icon: 'transfers' },
  { name: 'Settings', icon: 'settings' },
];
const DAYLIGHT = { idle: colors.secondary, ...tones.primary };
const DARK = { idle: cameraColors.secondary, text: cameraColors.accent, fill: cameraColors.line };

interface Props {
  current: TabName;
  onOpen(name: TabName): void;
}

export function TabBar({ current, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const selecting = useStore(useApp().selection, (selected) => selected !== null);
  const filming = useIsFilming();
  const dark = current === 'Capture';

  // The Library's own bar takes this place.
  if (selecting && current === 'Library') return null;
  if (filming && dark) {
    return (
      <FloatingBar dark>
        <Text
          centered
          color={cameraColors.secondary}
          maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
          style={layout.fill}
        >
          {t('tabs.filming')}
        </Text>
      </FloatingBar>
    );
  }
  return (
    <FloatingBar role="tablist" aria-label={t('tabs.label')} dark={dark}>
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} current={current} onOpen={onOpen} />
      ))}
    </FloatingBar>
  );
}

function Tab({ name, icon, current, onOpen }: Props & (typeof TABS)[number]): ReactNode {
  const { t } = useTranslation();
  const mark = useTransfersMark(name === 'Transfers');
  const selected = name === current;
  const palette = current === 'Capture' ? DARK : DAYLIGHT;
  const color = selected ? palette.text : palette.idle;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={mark?.spoken ?? t(`tabs.${name}`)}
      onPress={() => onOpen(name)}
      style={[layout.centered, styles.tab, selected && { backgroundColor: palette.fill }]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
      {mark && (
        <View style={[styles.count, { backgroundColor: mark.color }]}>
          <Text variant="label" centered color={colors.onPrimary} allowFontScaling={false}>
            {mark.text}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignSelf: 'stretch', gap: 2, borderRadius: radii.tabBar - 6 },
  count: {
    position: 'absolute',
    top: 1,
    left: '52%',
    minWidth: 18,
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
