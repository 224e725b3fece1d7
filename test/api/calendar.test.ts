import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import { newSubscriber, refused, useApi } from './support';

const api = useApi();

async function eventsAt(feedUrl: string) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(feedUrl)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

test('site days run from first to last capture, in the app and to an independent parser', async () => {
  const { client, project, shoot, deliver } = await newSubscriber(api);
  const name = `Depot 4, bay 2; C:\\north ${'上海浦东工地🏗'.repeat(12)}`;
  await client.saveProject(project.id, name);
  await client.setConsent({ calendarConsent: true });
  // The middle one is the latest instant of its day, though not the latest on the clock.
  const times = [
    '2027-07-01T01:23:00+10:00',
    '2027-07-01T09:00:00+08:00',
    '2027-07-01T10:00:00+10:00',
    '2027-07-02T08:00:00+10:00',
  ];
  for (const capturedAt of times) await deliver(shoot(9, { capturedAt }));

  const { events, feedUrl } = await client.getCalendar();
  expect(events).toMatchObject([
    { day: '2027-07-02', captureCount: 1 },
    {
      day: '2027-07-01',
      captureCount: 3,
      projectName: name,
      firstCapturedAt: times[0],
      lastCapturedAt: times[1],
    },
  ]);
  const parsed = await eventsAt(feedUrl);
  expect(
    parsed.map((event) => [
      event.summary,
      event.description,
      `${event.startDate}`,
      `${event.endDate}`,
    ]),
  ).toEqual([
    [name, '1 capture', '2027-07-01T22:00:00Z', '2027-07-01T22:01:00Z'],
    [name, '3 captures', '2027-06-30T15:23:00Z', '2027-07-01T01:00:00Z'],
  ]);

  await client.saveProject(project.id, 'Yard\r\nEND:VEVENT\rBEGIN:VEVENT');
  expect((await eventsAt(feedUrl)).map(({ uid, summary }) => [uid, summary])).toEqual(
    parsed.map(({ uid }) => [uid, 'Yard END:VEVENT BEGIN:VEVENT']),
  );
});

test('the feed is gone for good once consent is withdrawn, and gone after a lapse', async () => {
  const { client } = await newSubscriber(api, 30);
  async function turnOn() {
    await client.setConsent({ calendarConsent: true });
    return (await client.getCalendar()).feedUrl;
  }
  const statuses = (...urls: string[]) =>
    Promise.all(urls.map(async (url) => (await fetch(url)).status));

  const first = await turnOn();
  expect(await turnOn()).toBe(first);
  await client.setConsent({ calendarConsent: false });
  expect(await statuses(first)).toEqual([404]);
  const second = await turnOn();
  expect(await statuses(first, second, second.replace('/site-days', '0/site-days'))).toEqual([
    404, 200, 404,
  ]);
  api.clock.advance(30 * DAY_MS);
  expect(await statuses(second)).toEqual([404]);
  await refused(client.getCalendar(), 'subscription_required');
});
