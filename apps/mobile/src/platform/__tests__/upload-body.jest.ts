import { expect, it } from '@jest/globals';
import { createApiClient } from '@sitecairn/api-client';
import { folders } from '@sitecairn/test/doubles/native/files';
import { traffic } from '@sitecairn/test/doubles/native/networking';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { system } from '@sitecairn/test/doubles/native/system';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createPlatform } from '..';

// React Native does not document the `{ base64 }` body, so an upgrade could take it away.

it('sends a part through axios and XMLHttpRequest as the base64 that was read', async () => {
  const bytes = randomBytes(200_000);
  const part = bytes.subarray(65_536, 131_072);
  writeFileSync(join(folders.library, 'video'), bytes);
  const received: object[] = [];
  const server = createServer(async (request, response) => {
    received.push({
      type: request.headers['content-type'],
      intact: part.equals(await buffer(request)),
    });
    response.writeHead(404).end(JSON.stringify({ error: 'not_found', message: 'No such upload.' }));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  system.serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const { ports } = createPlatform();
  const body = await ports.files.readBody('video', 65_536, 131_072);
  const sent = createApiClient(ports.server).putParts('1', 1, body);
  await expect(sent).rejects.toMatchObject({ code: 'not_found' });
  server.close();

  expect(traffic.requests.map(({ data }) => data.base64)).toEqual([part.toString('base64')]);
  expect(received).toEqual([{ type: 'application/octet-stream', intact: true }]);
});

it("is a body that React Native's native HTTP layer reads", () => {
  const [file, lookUp] = isIos
    ? ['Libraries/Network/RCTNetworking.mm', 'query[@"base64"]']
    : [
        'ReactAndroid/src/main/java/com/facebook/react/modules/network/NetworkingModule.kt',
        'REQUEST_BODY_KEY_BASE64 = "base64"',
      ];
  const source = readFileSync(
    join(dirname(require.resolve('react-native/package.json')), file),
    'utf8',
  );
  expect(source).toContain(lookUp);
});
