import { useNavigation } from '@react-navigation/native';
import { TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { cameraColors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RecordingDot } from '../../components/bulletins/RecordingBar';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { FIXED_CONTROL_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import { useElapsed } from '../../hooks/useRecording';

/** A position less exact than this may be the next building. */
const ROUGH_ACCURACY_M = 50;

/** Where the next capture goes. A running recording keeps the project that it started in. */
export function ProjectChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { intake, settings } = useApp().account;
  const recording = useStore(intake, (status) => status.recording);
  const activeId = useStore(settings, (values) => values.activeProjectId);
  const filing = recording ?? { projectId: activeId, projectName: '' };
  const name = useProjectName(filing);
  const temporary = filing.projectId === TEMPORARY_PROJECT_ID;
  const color = temporary ? cameraColors.warning : cameraColors.accent;

  return (
    <Touchable
      aria-label={t('capture.project', { name })}
      accessibilityHint={t(recording ? 'capture.projectFixed' : 'capture.projectHint')}
      disabled={recording !== null}
      onPress={() => navigation.navigate('ProjectPicker')}
      style={[styles.pill, styles.chip]}
    >
      <Icon name={temporary ? 'phone' : 'folder'} size={18} color={color} />
      <View style={layout.shrink}>
        <Text
          variant="row"
          color={cameraColors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
        >
          {name}
        </Text>
        {temporary && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
            {t('capture.staysOnPhone')}
          </Text>
        )}
      </View>
      <Icon name={recording ? 'lock' : 'expand'} size={16} color={cameraColors.secondary} />
    </Touchable>
  );
}

/** The accuracy of the position that a capture would get now. */
export function LocationPill(): ReactNode {
  const { t } = useTranslation();
  const { core, permissions } = useApp();
  const denied = useStore(permissions, ({ location }) => location === 'denied');
  const metres = useStore(core.location, (fix) => fix && Math.ceil(fix.accuracyM));
  const located = metres !== null;
  const color = located && metres <= ROUGH_ACCURACY_M ? cameraColors.text : cameraColors.warning;

  return (
    <View style={styles.pill}>
      <Icon name={located ? 'location' : 'noLocation'} size={14} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
        {located
          ? t('capture.gps.accuracy', { metres })
          : t(denied ? 'capture.gps.off' : 'capture.gps.searching')}
      </Text>
    </View>
  );
}

export function VideoTimer(): ReactNode {
  return (
    <View style={styles.pill}>
      <RecordingDot />
      <Text
        role="timer"
        variant="mono"
        color={cameraColors.text}
        maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
      >
        {useElapsed()}
      </Text>
    </View>
  );
}

export function RecordingPill(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <RecordingDot />
      <Text variant="label" color={cameraColors.text} maxFontSizeMultiplier={FIXED_CONTROL_SCALE}>
        {t('capture.recording')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: spacing.wideGap,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.scrim,
  },
  chip: {
    gap: 10,
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: cameraColors.line,
  },
});
