import type { CaptureType } from '@sitecairn/contracts';
import { cameraColors, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Bulletins } from '../../components/bulletins/Bulletins';
import { layout } from '../../components/layout';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackButton } from '../../hooks/useBackButton';
import { useTabBarEdges } from '../../hooks/useClearance';
import { AudioStage } from './AudioStage';
import { FlipButton, TorchButton, ZoomButton } from './CameraButtons';
import { CameraView } from './CameraView';
import { CaptureWarnings } from './CaptureWarnings';
import { LastCapture, SavedToast } from './LastCapture';
import { ModeTabs } from './ModeTabs';
import { LocationPill, ProjectChip, RecordingPill, VideoTimer } from './Readouts';
import { Shutter } from './Shutter';
import { useCamera } from './useCamera';
import { useCaptureAccess } from './useCaptureAccess';

export function CaptureScreen({ inSight }: { inSight: boolean }): ReactNode {
  const { account, core } = useApp();
  const { intake } = account;
  const attempt = useAttempt();
  const paddingTop = useSafeAreaInsets().top + spacing.gap;
  const paddingBottom = useTabBarEdges().top + spacing.wideGap;
  const onScreen = useStore(core.foreground);
  const recordingType = useStore(intake, ({ recording }) => recording?.type);
  const [chosenMode, setMode] = useState<CaptureType>(recordingType ?? 'photo');
  const [presses, setPresses] = useState(0);
  const [answered, setAnswered] = useState(0);

  const mode = recordingType ?? chosenMode;
  const recording = recordingType !== undefined;
  const filming = recordingType === 'video';
  const access = useCaptureAccess(mode, inSight && onScreen);
  const usesCamera = mode !== 'audio' && access.hasCamera;
  const cameraInUse = filming || presses > answered;
  const camera = useCamera({
    mode: mode === 'photo' ? 'photo' : 'video',
    active: usesCamera && access.mayCapture && inSight,
    withSound: access.hasMicrophone,
    inUse: cameraInUse,
    onScreen,
  });
  useBackButton(cameraInUse);

  function pressShutter(): Promise<unknown> {
    if (mode === 'photo') {
      setPresses((count) => count + 1);
      return intake.takePhoto().finally(() => setAnswered((count) => count + 1));
    }
    return intake.getState().recording ? intake.stopRecording() : intake.startRecording(mode);
  }

  return (
    <View style={styles.screen}>
      {inSight && <StatusBar barStyle="light-content" />}
      {access.hasCamera && <CameraView camera={camera} presses={presses} />}
      {mode === 'audio' && <View style={[StyleSheet.absoluteFill, styles.screen]} />}

      <View style={[layout.passThrough, styles.top, { paddingTop }]}>
        <View style={[layout.passThrough, styles.line]}>
          <ProjectChip />
          {usesCamera && <TorchButton camera={camera} />}
        </View>
        <View style={[layout.passThrough, styles.line]}>
          <LocationPill />
          {filming && <VideoTimer />}
          {recordingType === 'audio' && <RecordingPill />}
        </View>
      </View>

      <ScrollView
        style={styles.banners}
        contentContainerStyle={styles.gutters}
        alwaysBounceVertical={false}
      >
        {/* The watch prompt leads away from the camera, so it waits for the end of a video. */}
        {!filming && <Bulletins overCamera />}
        <CaptureWarnings
          mode={mode}
          denied={access.denied}
          onRestartCamera={
            usesCamera && !filming && camera.status === 'failed' ? camera.restart : null
          }
        />
      </ScrollView>

      <View style={[layout.passThrough, styles.stage]}>
        {mode === 'audio' && access.hasMicrophone && <AudioStage recording={recording} />}
        {usesCamera && <ZoomButton camera={camera} />}
      </View>

      <View style={[styles.deck, { paddingBottom }]}>
        <SavedToast />
        <ModeTabs mode={mode} locked={recording} onChange={setMode} />
        <View style={styles.controls}>
          <View style={[layout.fill, layout.centered]}>{!filming && <LastCapture />}</View>
          <Shutter
            mode={mode}
            recording={recording}
            ready={access.mayCapture && (mode === 'audio' || camera.status === 'ready')}
            onPress={() => attempt(pressShutter)}
          />
          <View style={[layout.fill, layout.centered]}>
            {usesCamera && !filming && <FlipButton camera={camera} />}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.ground },
  top: { gap: spacing.gap, paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.gap },
  banners: { flexGrow: 0 },
  gutters: { paddingHorizontal: spacing.card },
  stage: { flex: 1, overflow: 'hidden' },
  deck: { backgroundColor: cameraColors.scrim },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
