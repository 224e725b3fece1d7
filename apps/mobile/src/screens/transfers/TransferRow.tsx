import { useNavigation } from '@react-navigation/native';
import { type Capture, isOutgoing } from '@sitecairn/capture-core';
import { colors } from '@sitecairn/design-tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StateBadge } from '../../components/Badge';
import { MediaRow } from '../../components/MediaRow';
import { UploadProgress, useStateStory } from '../../components/StateStory';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import { useCapture } from '../../hooks/useShown';
import { joinFacts } from '../../i18n/format';

export const TransferRow = memo(function TransferRow({ id }: { id: string }) {
  const capture = useCapture(id);
  return capture && <Transfer capture={capture} />;
});

function Transfer({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useApp().account;
  const project = useProjectName(capture);
  const { meaning, outlook, color } = useStateStory(capture);
  const { id, state } = capture;

  return (
    <MediaRow
      media={capture}
      thumbnailUri={library.thumbnailUri(capture)}
      spoken={joinFacts(t(`states.name.${state}`), meaning, outlook, project)}
      onPress={() => navigation.navigate('CaptureDetail', { id })}
      badge={<StateBadge state={state} />}
      notes={
        <Text variant="caption" muted numberOfLines={1}>
          {project}
        </Text>
      }
    >
      {isOutgoing(capture) && <UploadProgress capture={capture} />}
      <View>
        <Text variant="caption" color={state === 'failed' ? colors.danger : colors.ink}>
          {meaning}
        </Text>
        {outlook !== null && (
          <Text variant="caption" color={color}>
            {outlook}
          </Text>
        )}
      </View>
    </MediaRow>
  );
}
