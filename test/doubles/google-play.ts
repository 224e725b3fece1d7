import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

const CLIENT_EMAIL = 'verifier@example.com';

/** Google's token endpoint and the two Play Developer API calls that the server makes, on loopback. */
export async function startGooglePlayDouble(packageName: string, productId: string) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const state = { down: false, purchases: new Map<string, object>(), acknowledged: [] as string[] };
  const base = `/androidpublisher/v3/applications/${packageName}/purchases`;

  async function answer(request: IncomingMessage): Promise<[status: number, body?: object]> {
    const call = `${request.method} ${request.url}`;
    if (state.down) return [503];
    if (call === 'POST /token') {
      const form = new URLSearchParams(await text(request));
      const { payload } = await jwtVerify(form.get('assertion')!, publicKey, {
        issuer: CLIENT_EMAIL,
        audience: `${url}/token`,
      });
      const granted =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return granted ? [200, { access_token: accessToken, expires_in: 3599 }] : [400];
    }
    if (request.headers.authorization !== `Bearer ${accessToken}`) return [401];
    for (const [token, purchase] of state.purchases) {
      if (call === `GET ${base}/subscriptionsv2/tokens/${token}`) {
        const progress = state.acknowledged.includes(token) ? 'ACKNOWLEDGED' : 'PENDING';
        return [200, { ...purchase, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${progress}` }];
      }
      if (call === `POST ${base}/subscriptions/${productId}/tokens/${token}:acknowledge`) {
        state.acknowledged.push(token);
        return [204];
      }
    }
    return [400];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request).catch((): [number, object?] => [400]);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const key = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return {
    url,
    state,
    serviceAccount: Buffer.from(JSON.stringify(key)),
    close: () => void server.close(),
  };
}
