import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Filing } from '@sitecairn/capture-core';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useProjectName } from '../../hooks/useProjectName';
import { useShown } from '../../hooks/useShown';
import { Banner } from '../Banner';
import { Button, ButtonRow } from '../Button';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';

/** The chance to refile a watch recording. It blocks nothing, so the user can go on capturing. */
export function WatchPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account, dialogs } = useApp();
  const { library, recovery, watchPrompt } = account;
  const { captureIds, secondsLeft } = useShown(watchPrompt, (status) => status);
  const asking = useStore(dialogs, (question) => question !== null);
  const reporting = useStore(recovery, (entries) => entries.length > 0);
  const inSight = useIsFocused() && !asking && !reporting;
  const title = t('notices.watch.title', { count: captureIds.length });

  useEffect(() => (inSight ? watchPrompt.showing() : undefined), [inSight, watchPrompt]);
  useAnnouncement(title);

  const captures = captureIds.flatMap((id) => library.get(id) ?? []);
  const filings = new Map(captures.map((capture) => [capture.projectId, capture]));
  return (
    <View role="dialog" aria-label={title}>
      <Banner
        tone="primary"
        icon="watch"
        title={title}
        body={t('notices.watch.countdown', { seconds: secondsLeft })}
      >
        {[...filings].map(([projectId, filing]) => (
          <ProjectLine key={projectId} filing={filing} />
        ))}
        <ButtonRow>
          <Button
            kind="raised"
            label={t('notices.watch.change')}
            onPress={() => navigation.navigate('ProjectPicker', { refile: captureIds })}
          />
          <Button
            label={t('notices.watch.keep')}
            aria-label={t('notices.watch.keepProject')}
            onPress={() => attempt(watchPrompt.confirm)}
          />
        </ButtonRow>
      </Banner>
    </View>
  );
}

function ProjectLine({ filing }: { filing: Filing }): ReactNode {
  return (
    <View style={layout.tightRow}>
      <Icon name="folder" size={20} />
      <Text variant="row" numberOfLines={1} style={layout.fill}>
        {useProjectName(filing)}
      </Text>
    </View>
  );
}
