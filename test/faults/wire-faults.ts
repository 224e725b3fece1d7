import type { Exchange, Fault, Link } from '../harness/link';
import { createDice, type Dice } from './dice';
import type { Scene } from './scene';
import type { FaultName } from './tally';
import { type Route, routeOf } from './traffic';

/** The share of requests that go wrong. A run has one for each link. */
const ROUGHNESS = [0.05, 0.15, 0.25, 0.4];
/** A capture is uploaded in many requests and downloaded in one. */
const EXTRA_FOR_DOWNLOADS = 0.2;
const LONGEST_DELAY_BEATS = 60;

type Weights = Partial<Record<FaultName, number>>;

const ON_ANY_REQUEST: Weights = {
  'request cut': 3,
  'reply cut or lost': 4,
  'request half-open': 1,
  'reply half-open': 1,
  'reply late': 4,
  'foreign reply': 1,
};
const ON_WRITES: Weights = { 'request late': 3, 'request repeated': 3 };
const ON_ROUTE: Partial<Record<Route, Weights>> = {
  part: { 'upload byte flipped': 2 },
  backup: { 'request late': 10, 'request repeated': 10 },
  download: { 'download byte flipped': 8, 'reply cut or lost': 8, 'reply half-open': 2 },
  news: { 'news repeated': 4, 'reply late': 16 },
};

function chooseFault(scene: Scene, link: Link, exchange: Exchange, dice: Dice): Fault {
  const { traffic } = scene;
  const route = routeOf(exchange);
  const name = dice.weighted<FaultName>({
    ...ON_ANY_REQUEST,
    ...(exchange.method !== 'GET' && ON_WRITES),
    ...ON_ROUTE[route],
  });
  const delayBeats = dice.between(0, dice.pick([2, 15, LONGEST_DELAY_BEATS]));
  const requestByte = dice.between(0, Math.max(0, exchange.sizeBytes - 1));
  const replyByte = dice.between(0, dice.pick(route === 'download' ? [60, 100_000] : [0, 20]));

  const at = (kind: 'cut' | 'stall' | 'flip', atByte: number) => ({
    kind,
    atByte,
    onHit() {
      scene.count(name);
      if (kind === 'stall') traffic.setAside(exchange);
    },
  });
  async function resend(body: Buffer) {
    await traffic.after(delayBeats);
    if (await link.resend(exchange, body)) scene.count(name);
  }
  const onBody = (body: Buffer) => scene.beside(resend(body));

  switch (name) {
    case 'request cut':
      return { request: at('cut', requestByte) };
    case 'request half-open':
      return { request: at('stall', requestByte) };
    case 'upload byte flipped':
      return { request: at('flip', requestByte) };
    case 'reply cut or lost':
      return { reply: at('cut', replyByte) };
    case 'reply half-open':
      return { reply: at('stall', replyByte) };
    case 'download byte flipped':
      return { reply: at('flip', replyByte) };
    case 'request late':
      return { request: { kind: 'cut', atByte: 0 }, onBody };
    case 'request repeated':
      return { onBody };
    case 'reply late':
      return {
        holdReply() {
          scene.count(name);
          traffic.setAside(exchange);
          return traffic.after(1 + delayBeats);
        },
      };
    case 'news repeated': {
      // Without its cursor, a listing tells again what it has told before.
      const path = exchange.path.replace(/(since|after)=\d+/, '');
      if (path !== exchange.path) scene.count(name);
      return { path };
    }
    default:
      scene.count(name);
      return { pageStatus: dice.pick([200, 401, 404, 413, 502]) };
  }
}

/** Decides the fate of each request on one link. The nth of a kind meets the same fate each time. */
export function roughLink(scene: Scene, side: keyof Scene['links']) {
  const roughness = createDice(scene.seed, `${side} link`).pick(ROUGHNESS);
  const seen = new Map<Route, number>();
  return (exchange: Exchange): Fault => {
    const route = routeOf(exchange);
    seen.set(route, (seen.get(route) ?? 0) + 1);
    const dice = createDice(scene.seed, `${side} ${route} ${seen.get(route)}`);
    const share = roughness + (route === 'download' ? EXTRA_FOR_DOWNLOADS : 0);
    return dice.chance(share) ? chooseFault(scene, scene.links[side], exchange, dice) : {};
  };
}
