import type { CaptureType } from '@sitecairn/contracts';
import { listed } from '../../wording';
import type { Question } from './question';

const SIZE_UNITS = ['bytes', 'KB', 'MB', 'GB'];
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\p{Bidi_Control}]/u;

export const TYPE_NOUNS: Record<CaptureType, string> = {
  photo: 'photo',
  video: 'video',
  audio: 'audio recording',
};

export function sizePhrase(bytes: number): string {
  const power = Math.min(SIZE_UNITS.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
  return `${Number((bytes / 1024 ** power).toFixed(1))} ${SIZE_UNITS[power]}`;
}

/** `day` is a wall clock held in the UTC fields. */
export function dayPhrase(day: Date): string {
  return day.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

/** Isolates a right-to-left name, which would otherwise pull the numbers after it to its left. */
export function namePhrase(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;
}

/** "photos or videos", or "captures". */
export function kindPhrase({ types }: Question): string {
  return types.map((type) => `${TYPE_NOUNS[type]}s`).join(' or ') || 'captures';
}

/** Says back what was understood, as in " for Harbour Depot on 3 March 2027". */
export function scopePhrase({ topic, projects, period }: Question): string {
  const where =
    projects.length > 0
      ? ` for ${listed([...new Set(projects.map(({ name }) => namePhrase(name)))])}`
      : '';
  if (!period) return where;
  const [first, last] = [dayPhrase(period.first), dayPhrase(period.last)];
  const days = first === last ? `on ${first}` : `from ${first} to ${last}`;
  // The days are those of the captures, never those of their delivery or backup.
  return topic === 'captures' ? `${where} ${days}` : `${where} (captured ${days})`;
}
