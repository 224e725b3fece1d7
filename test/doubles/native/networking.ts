// React Native's native HTTP layer, over real sockets on loopback.

import { type ClientRequest, request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter } from 'react-native';
import { freshEachTest, isIos } from './support';

interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; base64?: string };
}

export const traffic = freshEachTest(() => ({ requests: [] as Request[] }));

const open = new Map<number, ClientRequest>();
let lastId = 0;

function send(id: number, { method, url, headers, data }: Request) {
  const emit = (event: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...values]);
  function complete(error?: Error) {
    open.delete(id);
    emit('didCompleteNetworkResponse', error?.message ?? '', false);
  }

  traffic.requests.push({ method, url, headers, data });
  const body = data.base64 === undefined ? data.string : Buffer.from(data.base64, 'base64');
  if (!url.startsWith('http://127.0.0.1:'))
    return void setImmediate(complete, new Error('No route.'));
  if (!isIos && body && !headers['content-type']) {
    return void setImmediate(complete, new Error('A body needs a content type.'));
  }

  const request = httpRequest(url, { method, headers, agent: false }, (response) => {
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    text(response).then((answer) => {
      emit('didReceiveNetworkData', answer);
      complete();
    }, complete);
  });
  open.set(id, request.on('error', complete).end(body));
}

function sendOnIos(request: Request, onSent: (id: number) => void) {
  onSent(++lastId);
  send(lastId, request);
}

function sendOnAndroid(
  method: string,
  url: string,
  id: number,
  headers: [string, string][],
  data: Request['data'],
) {
  send(id, { method, url, headers: Object.fromEntries(headers), data });
}

export const Networking = {
  addListener() {},
  removeListeners() {},
  sendRequest: isIos ? sendOnIos : sendOnAndroid,
  abortRequest: (id: number) => open.get(id)?.destroy(),
};
