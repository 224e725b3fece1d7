/** Everything that a run can do to the product. Each is counted only where it really took effect. */
export const FAULTS = [
  'request cut',
  'reply cut or lost',
  'request half-open',
  'reply half-open',
  'request late',
  'request repeated',
  'reply late',
  'news repeated',
  'foreign reply',
  'upload byte flipped',
  'download byte flipped',
  'stored byte flipped',
  'stored file lost',
  'database connections cut',
  'phone killed',
  'api killed',
  'desktop killed',
  'phone write refused',
  'api write refused',
  'desktop write refused',
  'clock set ahead',
  'clock set back',
  'purge run',
  'capture expired',
  'upload abandoned',
  'retry pressed',
  'went offline',
  'dead spot',
  'paused',
  'refiled',
  'local copies freed',
  'backup switched',
  'backup deleted',
  'backup over quota',
] as const;

export type FaultName = (typeof FAULTS)[number];

export type Tally = Record<FaultName | 'captures' | 'delivered' | 'held' | 'backed up', number>;

export function emptyTally() {
  const names = [...FAULTS, 'captures', 'delivered', 'held', 'backed up'];
  return Object.fromEntries(names.map((name) => [name, 0])) as Tally;
}
