import { cameraColors, spacing } from '@sitecairn/design-tokens';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingBar } from '../../components/bulletins/RecordingBar';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import type { ScreenProps } from '../../navigation/routes';
import { createZoom } from './zoom';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.gap;
  const [zoom] = useState(createZoom);
  const look = { color: cameraColors.text, style: styles.button };

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={zoom.gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => zoom.fit(nativeEvent.layout)}
          style={layout.fill}
        >
          <Animated.View style={[layout.fill, layout.untouchable, { transform: zoom.transform }]}>
            <Image
              source={{ uri: route.params.uri }}
              accessibilityLabel={t('common.type.photo')}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={layout.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[layout.passThrough, styles.controls, { top }]}>
        <View style={[layout.passThrough, layout.tightRow]}>
          <IconButton
            {...look}
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <View style={[layout.fill, layout.untouchable]} />
          <IconButton
            {...look}
            icon="zoomOut"
            label={t('media.zoomOut')}
            onPress={() => zoom.by(1 / 2)}
          />
          <IconButton
            {...look}
            icon="zoomIn"
            label={t('media.zoomIn')}
            onPress={() => zoom.by(2)}
          />
        </View>
        <RecordingBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.ground, overflow: 'hidden' },
  controls: { position: 'absolute', left: spacing.card, right: spacing.card, gap: spacing.gap },
  button: { backgroundColor: cameraColors.panel },
});
