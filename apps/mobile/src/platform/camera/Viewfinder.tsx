import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { NativePreviewView, usePreviewOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services';
import type { PhoneCamera } from './camera';

export function createViewfinder(camera: PhoneCamera): ComponentType<ViewfinderProps> {
  return function Viewfinder(props: ViewfinderProps): ReactElement {
    const { active, mode, facing, torch, zoom } = props;
    const withSound = mode === 'video' && props.withSound;
    const preview = usePreviewOutput();
    const onReady = useEffectEvent(props.onReady);
    const onError = useEffectEvent(props.onError);

    useEffect(() => camera.adjust({ torch, zoom }), [torch, zoom]);
    useEffect(() => {
      if (active) return camera.open({ mode, facing, withSound, preview, onReady, onError });
    }, [active, mode, facing, withSound, preview]);

    return (
      <NativePreviewView
        previewOutput={preview}
        resizeMode="cover"
        // Android's default surface ignores the fades and slides of screen changes.
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
      />
    );
  };
}
