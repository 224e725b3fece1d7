import { randomUUID } from 'node:crypto';
import type { AssistantRequest, CaptureType } from '@sitecairn/contracts';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import { newOwner, newSubscriber, type Owner, refused, useApi } from './support';

const api = useApi();
const setTime = (instant: string) =>
  api.clock.advance(Date.parse(instant) - api.clock.now().getTime());
const ask = ({ client }: Owner, text = 'storage?', fields: Partial<AssistantRequest> = {}) =>
  client.askAssistant({ requestId: randomUUID(), text, utcOffsetMinutes: 600, ...fields });

async function consenting(days?: number) {
  const owner = await newSubscriber(api, days);
  await owner.client.setConsent({ assistantConsent: true });
  return owner;
}

describe('answers, on Thursday 11 March 2027 at 08:00, ten hours ahead of UTC', () => {
  let owner: Owner;
  beforeAll(async () => {
    setTime('2027-02-12T20:00:00Z');
    owner = await consenting();
    const ids: Record<string, string> = { harbour: owner.project.id };
    const names = { cafe: 'Café Müller', march: 'March Street Storage', site: '浦东工地', a: 'A' };
    for (const [key, name] of Object.entries(names))
      ids[key] = (await owner.client.saveProject(randomUUID(), name)).id;
    const shot = (project: string, day: string, type: CaptureType = 'photo') =>
      owner.shoot(2048, { projectId: ids[project], type, capturedAt: `${day}T07:00:00+10:00` });

    await owner.stage(shot('harbour', '2027-02-13', 'video'));
    setTime('2027-03-10T22:00:00Z');
    const backedUp = shot('cafe', '2027-03-11');
    await owner.stage(backedUp);
    await owner.client.requestBackup(backedUp.record.captureId);
    await owner.client.createUpload(shot('cafe', '2027-03-11', 'audio').record);
    const delivered = [
      shot('harbour', '2027-03-10'),
      shot('harbour', '2027-03-10'),
      shot('march', '2027-03-09', 'video'),
      shot('site', '2027-03-03', 'audio'),
      shot('a', '2026-12-24'),
    ];
    await Promise.all(delivered.map(owner.deliver));
  });

  const UNDELIVERED =
    'Not delivered yet: 1 photo, 1 video and 1 audio recording (1 uploading and 2 waiting for your computer).';
  test.each([
    [
      'What did I capture today?',
      'Captured on 11 March 2027: 1 photo and 1 audio recording. Filed under Café Müller (2).',
    ],
    ["show me today's pics", 'on 11 March 2027: 1 photo.'],
    ['anything from this morning?', 'on 11 March 2027: 1 photo and 1 audio'],
    ['How many photos did I take yesterday', 'on 10 March 2027: 2 photos.'],
    ['yesterday', 'on 10 March 2027: 2 photos.'],
    ['what did I shoot last Tuesday?', 'on 9 March 2027: 1 video.'],
    ['captures the day before yesterday', 'on 9 March 2027: 1 video.'],
    ['what did I do on Friday', 'on 5 March 2027: no captures.'],
    ['files from Wednesday last week', 'on 3 March 2027: 1 audio recording.'],
    ['What was captured on 3 March?', 'on 3 March 2027: 1 audio recording.'],
    ['voice notes on March 3rd', 'on 3 March 2027: 1 audio recording.'],
    ['photos on the 10th of March', 'on 10 March 2027: 2 photos.'],
    ['captures on 2027-03-09', 'on 9 March 2027: 1 video.'],
    ['photos from 24 Dec', 'on 24 December 2026: 1 photo.'],
    ['photos from Dec 24', 'on 24 December 2026: 1 photo.'],
    ['photos on Dec 24, 2026', 'on 24 December 2026: 1 photo.'],
    ['what did I record on the 3rd?', 'on 3 March 2027: 1 audio recording.'],
    ['photos from May', 'from 1 May 2026 to 31 May 2026: no photos.'],
    ['photos on 3 June', 'on 3 June 2026: no photos.'],
    [
      'What have I captured this week?',
      'from 8 March 2027 to 14 March 2027: 3 photos, 1 video and 1 audio recording.',
    ],
    ['summary of last week', 'from 1 March 2027 to 7 March 2027: 1 audio recording.'],
    ['videos last month', 'from 1 February 2027 to 28 February 2027: 1 video.'],
    ['any footage in February?', 'from 1 February 2027 to 28 February 2027: 1 video.'],
    ['photos in the last 2 days', 'from 10 March 2027 to 11 March 2027: 3 photos.'],
    ['pictures since Monday', 'from 8 March 2027 to 11 March 2027: 3 photos.'],
    [
      'captures between 3 March and 9 March',
      'from 3 March 2027 to 9 March 2027: 1 video and 1 audio recording.',
    ],
    [
      'captures from Monday to Wednesday',
      'from 8 March 2027 to 10 March 2027: 2 photos and 1 video.',
    ],
    ['how many captures in 2026', 'from 1 January 2026 to 31 December 2026: 1 photo.'],
    ['what do I have for CAFE MULLER', 'Captured for Café Müller: 1 photo and 1 audio recording.'],
    ['photos at the harbour yesterday', 'for Harbour Depot on 10 March 2027: 2 photos.'],
    ['When did I last visit harbour-depot?', 'The latest is from 10 March 2027.'],
    ['What did I capture for March Street Storage?', 'Captured for March Street Storage: 1 video.'],
    ['recordings for 浦东工地', 'for 浦东工地: 1 audio recording.'],
    ['what is in project A?', 'Captured for A: 1 photo.'],
    ['did I take a video?', 'Captured: 2 videos.'],
    ['What is undelivered?', UNDELIVERED],
    ['What has not been delivered yet?', UNDELIVERED],
    ['what hasn’t reached my computer', UNDELIVERED],
    ['is anything still waiting right now?', UNDELIVERED],
    ['whats left to upload', UNDELIVERED],
    ['pending videos for harbour depot', 'Not delivered yet for Harbour Depot: 1 video'],
    [
      'did everything from yesterday arrive?',
      'Delivered (captured on 10 March 2027): 2 photos. The server has no undelivered',
    ],
    ['Did my photos from the harbour job get to my PC?', 'Delivered for Harbour Depot: 2 photos.'],
    ['give me an overview of the cafe', 'Captured for Café Müller'],
    ['What expires soon?', 'Expiring within 7 days: 1 video. The next expiry is on 15 March 2027.'],
    ['anything expiring in the next 7 days?', 'Expiring within 7 days: 1 video.'],
    [
      'will anything at café müller expire this week',
      'for Café Müller: no captures. The next expiry is on 10 April 2027.',
    ],
    ['How much storage have I used?', 'You have used 2 KB of 3 GB'],
    ['am I running out of space', 'You have used 2 KB of 3 GB'],
    ['what is backed up?', 'Backed up: 1 photo.'],
    ["which videos aren't backed up", 'Not backed up: 2 videos.'],
    ['how many credits do I have', 'left this week'],
    ['What was delivered today?', 'Delivered (captured on 11 March 2027): no captures.'],
    ['photos in the Müller matter', 'Captured for Café Müller: 1 photo.'],
    ['Is anything due to expire?', 'Expiring within 7 days: 1 video.'],
    [
      'Could you please confirm that all Harbour Depot photos have been received?',
      'Delivered for Harbour Depot: 2 photos.',
    ],
  ])('%s', async (question, expected) => {
    expect((await ask(owner, question)).answer).toContain(expected);
  });

  test('"today" is the day where the user is', async () => {
    expect((await ask(owner, 'photos today', { utcOffsetMinutes: -480 })).answer).toContain(
      'on 10 March 2027: 2 photos',
    );
  });

  test("the phone's own counts are added", async () => {
    const { answer } = await ask(owner, 'what is undelivered', { onPhone: { held: 2, queued: 1 } });
    expect(answer).toContain('1 capture queued and 2 captures held in Temporary project');
  });

  test.each([
    ['Will it rain today?', 'I did not understand'],
    ['write me a poem', 'I can tell you what you captured'],
    ['how many photos for Atlantis?', '“atlantis”'],
    ['how many Atlantis photos', '“atlantis”'],
    ['delete all my photos', 'I did not understand'],
    ['photos on 31 February', '“31'],
    ['photos before 10 March', '“before”'],
    ['photos up to 10 March', '“until”'],
    ['photos today and yesterday', '“yesterday”'],
    ['Did I photograph the roof?', '“roof”'],
    ['Has the witness statement been delivered?', '“witness statement”'],
    ['Were any recordings interrupted?', '“interrupted”'],
    ['photos not from Harbour Depot', '“not”'],
    ["What didn't I capture yesterday?", '“didn'],
    ['When does my subscription expire?', '“subscription”'],
    ['Is it safe to wipe my phone?', '“wipe”'],
    ['How much space is left on my phone?', 'I did not understand'],
    ['How much storage does Harbour Depot use?', 'I did not understand'],
    ['How many site visits did I make last month?', 'I did not understand'],
    ['What time did I arrive on site yesterday?', 'I did not understand'],
    ['When was the Harbour Depot video delivered?', 'I did not understand'],
    ['Is cloud backup on?', 'I did not understand'],
    ['photos next Monday', 'I did not understand'],
    ['Please back up my photos', 'I did not understand'],
  ])('"%s" gets no guess and costs nothing', async (question, expected) => {
    const before = await owner.client.getUser();
    expect(await ask(owner, question)).toEqual({
      answer: expect.stringContaining(expected),
      user: before,
    });
  });
});

test('each consent needs a subscription, stands alone and can always be withdrawn', async () => {
  const owner = await newOwner(api);
  await refused(owner.client.setConsent({ assistantConsent: true }), 'subscription_required');
  await refused(owner.client.setConsent({ calendarConsent: true }), 'subscription_required');
  await api.subscribe(owner, 30);
  await refused(ask(owner), 'consent_required');
  expect(await owner.client.setConsent({ assistantConsent: true })).toMatchObject({
    assistantConsent: true,
    calendarConsent: false,
  });
  await ask(owner);
  await refused(owner.client.getCalendar(), 'consent_required');
  api.clock.advance(30 * DAY_MS);
  await refused(ask(owner), 'subscription_required');
  expect((await owner.client.setConsent({ assistantConsent: false })).assistantConsent).toBe(false);
});

test('a right-to-left project name does not reorder the words around it', async () => {
  const owner = await consenting();
  await owner.client.saveProject(owner.project.id, 'ميناء');
  await owner.stage(owner.shoot());
  expect((await ask(owner, 'photos')).answer).toContain('\u2068ميناء\u2069 (1)');
});

test('a repeated request is charged once', async () => {
  const owner = await consenting();
  const requestId = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => ask(owner, 'credits', { requestId })));
  const answer = 'You have 199 credits left this week and 744 this month.';
  expect(replies).toMatchObject(
    Array(3).fill({ answer, user: { creditsMonth: 1, creditsWeekUsed: 1 } }),
  );
});

test.each([
  ['credits_week_used', 197, '2027-05-10T00:00:00', { creditsWeekUsed: 1, creditsMonth: 5 }],
  ['credits_month', 742, '2027-06-04T12:0', { creditsWeekUsed: 1, creditsMonth: 1 }],
])(
  'racing requests stop at the cap on %s, which resets at its boundary',
  async (column, used, boundary, afterwards) => {
    setTime('2027-05-05T12:00:00Z');
    const owner = await consenting(30);
    await ask(owner);
    await api.query(`update users set ${column} = $1 where id = $2`, [used, owner.user.id]);
    const results = await Promise.allSettled(Array.from({ length: 12 }, () => ask(owner)));
    const refusals = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    expect(refusals).toMatchObject(
      Array(9).fill({ code: 'credits_exhausted', retryAt: expect.stringContaining(boundary) }),
    );

    setTime(refusals[0].retryAt);
    api.clock.advance(-3_600_000);
    await api.subscribe(owner, 30);
    await refused(ask(owner), 'credits_exhausted');
    api.clock.advance(3_600_000);
    expect((await ask(owner)).user).toMatchObject(afterwards);
  },
);
