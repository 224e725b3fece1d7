import type { SiteDay } from '@sitecairn/contracts';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { AwaitingServer, EmptyState } from '../../components/EmptyState';
import { type Group, groupBy, GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { InfoRow } from '../../components/Row';
import { Screen, ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { joinFacts } from '../../i18n/format';

const keyOf = ({ projectId, day }: SiteDay): string => `${projectId} ${day}`;
const renderRow = (event: SiteDay): ReactElement => <SiteDayRow event={event} />;
const renderHeading = ({ key }: Group<SiteDay>): ReactElement => <DayHeading day={key} />;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { assistant } = useApp().account;
  const calendar = useQuery({ queryKey: ['calendar'], queryFn: () => assistant.getCalendar() });
  const days = useMemo(
    () =>
      groupBy(calendar.data?.events ?? [], ({ day }) => day).sort((a, b) =>
        a.key < b.key ? 1 : -1,
      ),
    [calendar.data],
  );

  if (!calendar.data) {
    return (
      <ScrollScreen title={t('calendar.title')}>
        <AwaitingServer query={calendar} />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('calendar.title')}>
      <GroupedList
        groups={days}
        keyOf={keyOf}
        renderHeading={renderHeading}
        renderRow={renderRow}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <Feed url={calendar.data.feedUrl} />
            {days.length === 0 && (
              <EmptyState
                icon="calendar"
                title={t('calendar.empty.title')}
                body={t('calendar.empty.body')}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

function Feed({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { services, toasts } = useApp();

  function copy(): void {
    services.copyText(url);
    toasts.show(t('calendar.copied'));
  }

  // `webcal:` subscribes where `https:` would import once. Many Android phones have no app for it.
  const subscribe = (): Promise<void> =>
    services.openUrl(url.replace(/^https?:/, 'webcal:')).catch(copy);

  return (
    <Card>
      <Text muted>{t('calendar.feed')}</Text>
      <Button icon="calendarAdd" label={t('calendar.add')} onPress={subscribe} />
      <Button kind="secondary" icon="copy" label={t('calendar.copy')} onPress={copy} />
    </Card>
  );
}

function DayHeading({ day }: { day: string }): ReactNode {
  return <SectionTitle inList title={useApp().format.day(day)} />;
}

function SiteDayRow({ event }: { event: SiteDay }): ReactNode {
  const { t } = useTranslation();
  const { format } = useApp();
  const from = format.siteTime(event.firstCapturedAt);
  const to = format.siteTime(event.lastCapturedAt);
  return (
    <InfoRow
      icon="folder"
      title={event.projectName}
      caption={joinFacts(
        from === to ? from : t('calendar.span', { from, to }),
        t('common.captures', { count: event.captureCount }),
      )}
    />
  );
}
