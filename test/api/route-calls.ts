import { randomUUID } from 'node:crypto';
import type { TestApi } from '../harness/api';
import { JPEG, newSubscriber } from './support';

/** `own`: acts on the caller's account alone. `object`: names something that has an owner. */
type Access = 'public' | 'own' | 'object';
type Call = [access: Access, path: string, body?: object];

/** An account with one of everything, and a valid call to each route. */
export async function furnishedAccount(api: TestApi) {
  const owner = await newSubscriber(api);
  const { client, project, user } = owner;
  const shot = owner.shoot();
  const { record } = shot;
  const { id, relayKey } = await owner.stage(shot);
  await client.requestBackup(record.captureId);
  await client.setConsent({ assistantConsent: true, calendarConsent: true });
  const pathOf = (url: string) => url.slice(api.url.length);
  const backup = `/backup/${record.captureId}`;
  const receipt = JSON.stringify({
    purchaseId: user.id,
    userId: user.id,
    expiresAt: '2999-01-01T00:00:00Z',
  });

  const calls: Record<string, Call> = {
    'GET /health': ['public', '/health'],
    'POST /auth/code': ['public', '/auth/code', { email: user.email }],
    'POST /auth/signin': ['public', '/auth/signin', { email: user.email, code: '123456' }],
    'GET /media/{key}/{view}': [
      'public',
      pathOf((await client.getCloudFile(record.captureId)).previewUrl),
    ],
    'GET /calendar/{feedId}/{signature}/site-days.ics': [
      'public',
      pathOf((await client.getCalendar()).feedUrl),
    ],
    'GET /me': ['own', '/me'],
    'PATCH /me': ['own', '/me', { assistantConsent: true, calendarConsent: true }],
    'GET /projects': ['own', '/projects'],
    'PUT /projects/{id}': ['object', `/projects/${project.id}`, { name: 'Renamed' }],
    'POST /uploads': ['object', '/uploads', record],
    'GET /uploads/{id}': ['object', `/uploads/${id}`],
    'PUT /uploads/{id}/parts/{n}': ['object', `/uploads/${id}/parts/0`, shot.bytes],
    'POST /uploads/{id}/complete': ['object', `/uploads/${id}/complete`],
    'GET /captures': ['own', '/captures?since=0'],
    'GET /relay': ['object', `/relay?projectId=${project.id}&after=0`],
    'GET /relay/{key}': ['object', `/relay/${relayKey}`],
    'GET /backup': ['object', `/backup?projectId=${project.id}&day=2027-07-01&after=`],
    'GET /backup/folders': ['own', '/backup/folders'],
    'GET /backup/{captureId}': ['object', backup],
    'POST /backup/{captureId}': ['object', backup, record],
    'PUT /backup/{captureId}/thumbnail': ['object', `${backup}/thumbnail`, JPEG],
    'POST /subscription/verify': ['own', '/subscription/verify', { store: 'apple', receipt }],
    'POST /assistant/requests': [
      'own',
      '/assistant/requests',
      {
        requestId: randomUUID(),
        text: 'photos',
        utcOffsetMinutes: 0,
        onPhone: { held: 0, queued: 0 },
      },
    ],
    'GET /calendar': ['own', '/calendar'],
    'POST /relay/{key}/received': [
      'object',
      `/relay/${relayKey}/received`,
      { sha256: record.sha256 },
    ],
    'POST /relay/received': [
      'object',
      '/relay/received',
      { receipts: [{ key: relayKey, sha256: record.sha256 }] },
    ],
    'DELETE /uploads/{id}': ['object', `/uploads/${id}`],
    'DELETE /backup/{captureId}/reservation': ['object', `${backup}/reservation`],
    'DELETE /backup/{captureId}': ['object', backup],
    'DELETE /projects/{id}': ['object', `/projects/${project.id}`],
    'POST /auth/signout': ['own', '/auth/signout'],
    'DELETE /me': ['own', '/me'],
  };
  return { owner, record, calls: Object.entries(calls) };
}

export function send(
  api: TestApi,
  route: string,
  path: string,
  body: unknown,
  token?: string,
  headers = {},
) {
  const method = route.split(' ')[0];
  const raw = typeof body === 'string' || body instanceof Uint8Array;
  return fetch(api.url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: method === 'GET' ? undefined : raw ? (body as string) : JSON.stringify(body),
  });
}
