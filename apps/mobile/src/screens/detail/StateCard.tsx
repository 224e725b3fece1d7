import { useNavigation } from '@react-navigation/native';
import { type Capture, whyNotRetry } from '@sitecairn/capture-core';
import { tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, StateBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { UploadProgress, useStateStory } from '../../components/StateStory';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useCloudAccess } from '../../hooks/useCloudAccess';

const BACKUP_LOOKS = {
  pending: { icon: 'cloud', tint: tones.neutral },
  stored: { icon: 'backedUp', tint: tones.primary },
  storage_full: { icon: 'cloudOff', tint: tones.warning },
  declined: { icon: 'cloudOff', tint: tones.neutral },
} as const;

/** Where the capture is, what happens next, and the one step that would move it on. */
export function StateCard({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { actions, cloud } = useApp().account;
  const backsUp = useCloudAccess() === 'active';
  const { meaning, outlook, color } = useStateStory(capture);
  const { id, state, backupState } = capture;
  const retryObstacle = whyNotRetry(capture);

  return (
    <Card>
      <View role="group" aria-label={t('detail.state')} style={layout.tightStack}>
        <View style={layout.spread}>
          <StateBadge state={state} />
          {backupState !== 'none' && (
            <Badge label={t(`states.backup.${backupState}`)} {...BACKUP_LOOKS[backupState]} />
          )}
        </View>
        {state === 'uploading' && <UploadProgress capture={capture} />}
        <View>
          <Text variant={state === 'failed' ? 'body' : 'row'}>{meaning}</Text>
          {outlook !== null && <Text color={color}>{outlook}</Text>}
          {retryObstacle === 'no_local_file' && <Text muted>{t('detail.cannotRetry')}</Text>}
        </View>
      </View>
      {retryObstacle !== 'not_failed' && (
        <Button
          icon="retry"
          label={t('common.retry')}
          disabled={retryObstacle !== null}
          onPress={() => attempt(() => actions.retry([id]))}
        />
      )}
      {state === 'held' && (
        <Button
          icon="refile"
          label={t('detail.fileIt')}
          onPress={() => navigation.navigate('ProjectPicker', { refile: [id] })}
        />
      )}
      {backsUp && backupState === 'declined' && capture.localFile === 'present' && (
        <Button
          kind="secondary"
          icon="cloud"
          label={t('detail.backUpAgain')}
          onPress={() => attempt(() => cloud.backUpAgain(id))}
        />
      )}
    </Card>
  );
}
