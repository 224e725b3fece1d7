import { useNavigation } from '@react-navigation/native';
import { type Capture, wireRecordOf } from '@sitecairn/capture-core';
import { dayOf } from '@sitecairn/contracts';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { MediaPreview } from '../../components/media/MediaPreview';
import { InterruptionBanner } from '../../components/record/InterruptionBanner';
import { RecordFacts } from '../../components/record/RecordFacts';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CaptureThumbnail } from '../../components/Thumbnail';
import { useApp } from '../../hooks/useApp';
import { useCapture } from '../../hooks/useShown';
import { joinFacts } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { CaptureActions } from './CaptureActions';
import { History } from './History';
import { StateCard } from './StateCard';
import { Verify } from './Verify';

export function CaptureDetailScreen({ route }: ScreenProps<'CaptureDetail'>): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const { id } = route.params;
  const capture = useCapture(id);

  // This screen tells of the interruption itself.
  useEffect(() => {
    const { notices } = account;
    if (
      notices.getState().some((notice) => notice.kind === 'interrupted' && notice.captureId === id)
    )
      notices.dismiss('interrupted');
  }, [account, id]);

  if (!capture) return null;
  const { capturedAt } = capture;
  const record = wireRecordOf(capture);
  const uri = account.library.mediaUri(capture);
  return (
    <ScrollScreen
      key={id}
      title={t(`common.type.${capture.type}`)}
      subtitle={joinFacts(format.day(dayOf(capturedAt)), format.siteTime(capturedAt))}
    >
      {uri === null ? (
        <NoLocalCopy capture={capture} />
      ) : (
        <MediaPreview record={record} uri={uri} />
      )}
      <InterruptionBanner record={record} />
      <StateCard capture={capture} />
      <Verify capture={capture} />
      <RecordFacts record={record} projectName={capture.projectName} />
      <CaptureActions capture={capture} />
      <History entries={capture.history} />
    </ScrollScreen>
  );
}

function NoLocalCopy({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, projectName, localFile, backupState } = capture;
  return (
    <Card>
      <View style={layout.row}>
        <CaptureThumbnail capture={capture} />
        <View style={layout.lines}>
          <Text variant="row">
            {t(localFile === 'deleted' ? 'detail.local.deleted' : 'detail.local.missing')}
          </Text>
          <Text variant="caption" muted>
            {t('detail.local.kept')}
          </Text>
        </View>
      </View>
      {backupState === 'stored' && (
        <Button
          kind="secondary"
          icon="cloud"
          label={t('detail.local.openBackup')}
          onPress={() => navigation.navigate('CloudPreview', { id, projectName })}
        />
      )}
    </Card>
  );
}
