import type { Capture } from '@sitecairn/capture-core';
import type { CaptureType } from '@sitecairn/contracts';
import { cameraColors, radii, sizes, tones } from '@sitecairn/design-tokens';
import { Image } from 'expo-image';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../hooks/useApp';
import { Icon } from './Icon';
import { layout } from './layout';

interface Props {
  type: CaptureType;
  uri: string | null;
}

/** The type's icon shows until the picture covers it, and stays if there is none. */
export const Thumbnail = memo(function Thumbnail({ type, uri }: Props) {
  // A reused row changes its words first, so a fling need not load pictures that only fly past.
  const settled = useDeferredValue(uri) === uri;
  return (
    <View aria-hidden style={[layout.centered, styles.frame]}>
      <Icon name={type} size={22} color={tones.primary.text} />
      {uri !== null && settled && (
        // No disk cache: it would keep pictures of a site after their account is erased.
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri !== null && type === 'video' && (
        <View style={[layout.centered, styles.play]}>
          <Icon name="play" size={12} color={cameraColors.text} />
        </View>
      )}
    </View>
  );
});

export function CaptureThumbnail({ capture }: { capture: Capture }): ReactNode {
  return <Thumbnail type={capture.type} uri={useApp().account.library.thumbnailUri(capture)} />;
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
    backgroundColor: tones.primary.fill,
    overflow: 'hidden',
  },
  play: {
    position: 'absolute',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.scrim,
  },
});
