import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, errorBodySchema } from '@sitecairn/contracts';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { furnishedAccount, send } from './route-calls';
import { useApi } from './support';

const api = useApi();

const documented = new Map<string, { isPublic: boolean }>();
beforeAll(async () => {
  const { paths } = (await (await fetch(`${api.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { security?: [] }>>;
  };
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      documented.set(`${method.toUpperCase()} ${path}`, { isPublic: security?.length === 0 });
    }
  }
});

test("every documented route turns away a missing token and keeps out another account's", async () => {
  const { owner, record, calls } = await furnishedAccount(api);
  expect(
    new Map(calls.map(([route, [access]]) => [route, { isPublic: access === 'public' }])),
  ).toEqual(documented);
  const { client } = owner;
  const everything = () =>
    Promise.all([
      client.getUser(),
      client.listProjects(),
      client.getStatusChanges({}),
      api.blobFiles(),
    ]);
  const before = await everything();
  const secrets = new RegExp(
    [owner.user.id, owner.project.id, owner.project.name, record.captureId].join('|'),
  );

  for (const [route, [access, path, body]] of calls) {
    for (const token of [undefined, 'made-up']) {
      expect((await send(api, route, path, body, token)).status === 401, route).toBe(
        access !== 'public',
      );
    }
    if (access === 'public') continue;
    const stranger = await api.signIn();
    await api.subscribe(stranger);
    await stranger.client.setConsent({ assistantConsent: true, calendarConsent: true });
    const reply = await send(api, route, path, body, stranger.token);
    if (access === 'object') expect(reply.status, route).toBe(404);
    expect(await reply.text(), route).not.toMatch(secrets);
  }
  const { client: newcomer } = await api.signIn();
  expect((await newcomer.listRelay({})).items).toEqual([]);
  expect((await newcomer.listCloudFiles({})).files).toEqual([]);
  expect(await everything()).toEqual(before);

  // The same calls work for the owner, so each refusal above was about who asked.
  for (const [route, [, path, body]] of calls.filter(([, [access]]) => access === 'object')) {
    expect((await send(api, route, path, body, owner.token)).ok, route).toBe(true);
  }
});

const awkward = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      "'; --",
      '%',
      '%zz',
      '\r\n',
      '__proto__',
      'x'.repeat(3000),
    ],
    ...[null, true, [], {}, -1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324, '9'.repeat(30)],
    ...[
      '0000-00-00',
      '2027-02-30',
      '1970-01-01T00:00:00+23:59',
      '2999-12-31T23:59:59.999999999-23:59',
    ],
    ...[
      `99999999999999_${'0'.repeat(8)}-0000-4000-8000-${'0'.repeat(12)}`,
      'photos 99999999999 years ago',
    ],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

test(
  'malformed input never gets a 500 from any route, only a named refusal',
  { timeout: 180_000 },
  async () => {
    const { owner, calls } = await furnishedAccount(api);
    const harms = fc.constantFrom('url', 'field', 'field', 'body', 'header');

    for (const [route, [, validPath, validBody]] of calls) {
      const property = fc.asyncProperty(harms, awkward, fc.nat(), async (harm, value, pick) => {
        const text = typeof value === 'string' ? value : JSON.stringify(value);
        const escaped = text.startsWith('%')
          ? '%zz'
          : encodeURIComponent(Buffer.from(text).toString());
        const pieces = validPath.split(/([/?=&])/);
        if (harm === 'url') pieces[2 + 2 * (pick % ((pieces.length - 1) / 2))] = escaped;

        let body: unknown = harm === 'body' ? text : validBody;
        if (harm === 'field' && validBody && !(validBody instanceof Uint8Array)) {
          const fields = Object.keys(validBody);
          // New ids, so that a value that passes validation also reaches the database.
          body = {
            ...validBody,
            captureId: randomUUID(),
            requestId: randomUUID(),
            [fields[pick % fields.length]!]: value,
          };
        }
        const headers =
          harm === 'header' ? { Range: `bytes=${escaped}`, 'Content-Type': escaped } : {};

        const reply = await send(api, route, pieces.join(''), body, owner.token, headers);
        const answer = await reply.text();
        expect(reply.status, `${route}: ${answer}`).toBeLessThan(500);
        if (!reply.ok)
          expect(ERROR_STATUS[errorBodySchema.parse(JSON.parse(answer)).error]).toBe(reply.status);
      });
      await fc.assert(property, { seed: 11, numRuns: route === 'POST /uploads' ? 300 : 30 });
    }
  },
);

test('a refusal names the field, and changes nothing', async () => {
  const { owner, record } = await furnishedAccount(api);
  const fresh = { ...record, captureId: randomUUID() };
  for (const [body, message] of [
    [{ ...fresh, lat: 91 }, /^lat:/],
    [{ ...fresh, sha256: undefined }, /^sha256:/],
    [{ ...fresh, capturedAt: '2027-07-01 09:00' }, /^capturedAt:/],
    ['{"captureId":', /^body: must be valid JSON/],
  ] as const) {
    const reply = await send(api, 'POST', '/uploads', body, owner.token);
    expect(await reply.json()).toEqual({
      error: 'invalid_request',
      message: expect.stringMatching(message),
    });
  }
  expect((await owner.client.getStatusChanges({})).captures).toHaveLength(1);
});

test('a page on another origin may call, and may read a refusal', async () => {
  const headers = {
    Origin: 'http://localhost:5173',
    'Access-Control-Request-Method': 'PUT',
    'Access-Control-Request-Headers': 'authorization',
  };
  const preflight = await send(
    api,
    'OPTIONS',
    `/uploads/${randomUUID()}/parts/0`,
    undefined,
    '',
    headers,
  );
  expect([preflight.status, preflight.headers.get('Access-Control-Allow-Headers')]).toEqual([
    204,
    'authorization',
  ]);
  expect(
    (await send(api, 'GET', '/me', undefined, '', headers)).headers.get(
      'Access-Control-Allow-Origin',
    ),
  ).toBe('*');
});
