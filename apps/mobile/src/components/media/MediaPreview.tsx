import { useNavigation } from '@react-navigation/native';
import type { CaptureRecord } from '@sitecairn/contracts';
import { cameraColors, radii, spacing } from '@sitecairn/design-tokens';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable } from '../Touchable';
import { Playback } from './Playback';

interface Props {
  record: CaptureRecord;
  uri: string;
  /** Called before another try, to replace an address that may have expired. */
  onRetry?(): void;
}

/** A photo that opens full screen, or a player. Give it its `uri` as a key. */
export function MediaPreview({ record, uri, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [failed, setFailed] = useState(false);
  const { type, durationMs } = record;

  if (failed) {
    const retry = (): void => {
      onRetry?.();
      setFailed(false);
    };
    return (
      <Banner
        tone="neutral"
        icon="noFile"
        title={t('media.failed.title')}
        body={t('media.failed.body')}
      >
        <Button kind="raised" label={t('media.failed.action')} onPress={retry} />
      </Banner>
    );
  }
  if (type !== 'photo') {
    return (
      <View style={styles.frame}>
        <Playback uri={uri} type={type} recordedMs={durationMs} onError={() => setFailed(true)} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('media.enlarge')}
      onPress={() => navigation.navigate('PhotoViewer', { uri })}
      style={styles.frame}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={t('common.type.photo')}
        contentFit="contain"
        cachePolicy="memory"
        onError={() => setFailed(true)}
        style={styles.photo}
      />
      <View style={[layout.centered, styles.hint]}>
        <Icon name="enlarge" size={16} color={cameraColors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, backgroundColor: cameraColors.panel, overflow: 'hidden' },
  // Square, so that an upright and a wide photo each show whole.
  photo: { width: '100%', aspectRatio: 1 },
  hint: {
    position: 'absolute',
    right: spacing.wideGap,
    bottom: spacing.wideGap,
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.scrim,
  },
});
