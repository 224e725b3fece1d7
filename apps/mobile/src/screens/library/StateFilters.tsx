import type { CaptureState } from '@sitecairn/contracts';
import { colors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useApp } from '../../hooks/useApp';
import { useShown } from '../../hooks/useShown';

/** The two that need the user come first, then the way to the computer. */
const FILTERS = [
  undefined,
  'held',
  'failed',
  'queued',
  'uploading',
  'staged',
  'delivered',
] as const;
/** How much of the earlier filters stays in view beside the chosen one. */
const LEAD = 120;

interface Props {
  filter: CaptureState | undefined;
  onChange(filter: CaptureState | undefined): void;
}

export function StateFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const place = places[filter ?? 'all'] ?? 0;

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, place - LEAD) });
  }, [place]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('library.filters')}
      showsHorizontalScrollIndicator={false}
      style={layout.strip}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((state) => (
        <Chip
          key={state ?? 'all'}
          state={state}
          chosen={state === filter}
          onPress={() => onChange(state)}
          onLayout={({ nativeEvent }) =>
            setPlaces((known) => ({ ...known, [state ?? 'all']: nativeEvent.layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

function Chip({
  state,
  chosen,
  ...props
}: TouchableProps & { state: Props['filter']; chosen: boolean }): ReactNode {
  const { t } = useTranslation();
  const count = useShown(useApp().account.library.summary, ({ byState, total }) =>
    state ? byState[state] : total,
  );
  const name = t(state ? `states.name.${state}` : 'library.all');
  const countColor = state === 'failed' && count > 0 ? colors.danger : colors.secondary;
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={chosen}
      aria-label={`${name} ${count}`}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Text variant="row" color={chosen ? colors.onPrimary : colors.ink}>
          {name}
        </Text>
        <Text color={chosen ? colors.onPrimary : countColor}>{count}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
});
