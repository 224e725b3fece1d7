import { type CaptureType, foldForSearch } from '@sitecairn/contracts';
import { type Period, takePeriod } from './periods';

export type Topic =
  | 'storage'
  | 'credits'
  | 'expiring'
  | 'undelivered'
  | 'delivered'
  | 'backedUp'
  | 'notBackedUp'
  | 'captures';

export interface NamedProject {
  id: string;
  name: string;
}

export interface Question {
  topic: Topic;
  /** Each of these narrows the answer, unless it is empty. */
  projects: NamedProject[];
  types: CaptureType[];
  period: Period | null;
}

/** `unknown` holds the words that match nothing. */
type Reading = { question: Question } | { unknown: string[] };

const NOT = "(?:not|never|yet to|(?:has|have|had|is|are|was|were|did|does|do|could|wo)n'?t)";
const ARRIVED =
  '(?:deliver\\w*|upload\\w*|sync\\w*|arriv\\w*|reach\\w*|collect\\w*|receiv\\w*|transfer\\w*|sent|send|made it|go\\w* through|safe|(?:on|to) (?:my|the) (?:computer|desktop|laptop|pc|mac))';
const BACKED_UP = '(?:back(?:ed)? ?ups?|in the cloud)';
const words = (pattern: string): RegExp => new RegExp(`\\b(?:${pattern})\\b`, 'g');

/** The first that matches wins. */
const TOPICS: [Topic, RegExp][] = [
  ['credits', words('credits?|questions')],
  ['storage', words('storage|space|quota|room left|gb|gigabytes?|how full')],
  ['expiring', words('expir\\w*|be deleted|at risk|run(?:s|ning)? out')],
  ['notBackedUp', words(`${NOT} (?:\\w+ ){0,2}${BACKED_UP}`)],
  ['backedUp', words(BACKED_UP)],
  [
    'undelivered',
    words(
      `${NOT} (?:\\w+ ){0,3}${ARRIVED}|un${ARRIVED}|(?:left|needs?|still) (?:to (?:be )?)?${ARRIVED}|uploading|pending|waiting|outstanding|stuck|queued?|held|staged|failed|missing|on (?:my|the|this) phone`,
    ),
  ],
  ['delivered', words(ARRIVED)],
  [
    'captures',
    words(
      'captur\\w*|files?|media|items?|take|took|taken|shoot|shot|record(?:ed)?|filmed|photographed|summar\\w*|overview|activity|happened|did i do|visit\\w*|projects?',
    ),
  ],
];

const TYPES: [CaptureType, RegExp][] = [
  [
    'video',
    words(
      'videos?(?: recordings?| clips?)?|(?<!audio |sound |voice )clips?|footage|films?|filmed|movies?',
    ),
  ],
  [
    'audio',
    words('(?:audio|voice|sound)s?(?: notes?| clips?)?|(?<!video )recordings?|memos?|dictations?'),
  ],
  ['photo', words('photos?|photograph\\w*|pictures?|pics?|images?|shots|snaps?')],
];

/** Words that carry no meaning of their own in a question about captures. */
const FILLER = new Set(
  `a about across actually all already altogether am an and any anything are at available be been being can check
  cloud computer confirm could count currently d day days desktop did do does done due during each else ever
  everything evidence far files find finish finished for free from get give go going got had has have hello hey hi how
  i if in is it its job just know laptop last latest left let like list ll m made make many me month most much my new
  next now number of ok on or our over overall per phone please project projects properly re recent recently relay
  remain remaining remains right s safely see server show since site sites so some soon status still successfully tell
  thanks that the there this time to total up us usage use used using ve want was we week were what whats when where
  whether which will with work would yet you`.split(/\s+/),
);
/** What people call a project, as in "the Jones matter". */
const PROJECT_NOUNS = ['matter', 'case', 'survey', 'inspection', 'audit', 'folder'];
/** The assistant only reads, and must not seem to have obeyed. */
const COMMAND =
  /\b(?:delete|remove|erase|move|rename|refile|share|cancel)\b|^(?:please |(?:can|could|would) you )*(?:send|upload|back up|sync|deliver|transfer|collect|take|record)\b/;
/** It counts captures, and would pass that count off as one of these. */
const OTHER_MEASURE =
  /\b(?:many|number of) (?:site )?(?:projects|sites|visits|days)\b|\b(?:what|which) (?:days?|time)\b|\bmost\b(?! recent)/;

function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** The words that this file has no meaning for. */
function distinctiveWords(text: string): string[] {
  const rest = [...TOPICS, ...TYPES].reduce(
    (left, [, pattern]) => left.replace(pattern, ' '),
    text,
  );
  return wordsOf(rest).filter((word) => !FILLER.has(word));
}

/** Whole names, longest first, however they are punctuated. Projects that share a name all count. */
function takeFullNames(
  text: string,
  projects: NamedProject[],
): { named: NamedProject[]; rest: string } {
  const byPattern = new Map<string, NamedProject[]>();
  for (const project of projects) {
    const parts = wordsOf(foldForSearch(project.name));
    if (parts.length === 0) continue;
    // "A" or "Photos" is a name only where the question says that it is one.
    const lead =
      parts.length === 1 && distinctiveWords(parts.join()).length === 0
        ? ['(?:project|for|at|in)']
        : [];
    const pattern = [...lead, ...parts].join('[^\\p{L}\\p{N}]*');
    byPattern.set(pattern, [...(byPattern.get(pattern) ?? []), project]);
  }

  const named: NamedProject[] = [];
  let rest = text;
  for (const [pattern, namesakes] of [...byPattern].sort(([a], [b]) => b.length - a.length)) {
    const without = rest.replace(new RegExp(`(?<![a-z0-9])${pattern}(?![a-z0-9])`, 'u'), ' ');
    if (without !== rest) named.push(...namesakes);
    rest = without;
  }
  return { named, rest };
}

/** "harbour" for "Harbour Depot": the projects whose names hold the most of these words. */
function closestProjects(typed: string[], projects: NamedProject[]): NamedProject[] {
  const scores = projects.map(
    ({ name }) => wordsOf(foldForSearch(name)).filter((word) => typed.includes(word)).length,
  );
  const best = scores.reduce((most, score) => Math.max(most, score), 1);
  return projects.filter((_project, index) => scores[index] === best);
}

/** False where every word is known, and the topic's answer would still be about something else. */
function answerFits({ topic, projects, types, period }: Question, text: string): boolean {
  const isForAccount = projects.length === 0 && types.length === 0;
  if (topic === 'credits') return isForAccount;
  if (topic === 'storage')
    return (
      isForAccount && !period && !/\b(?:phone|computer|desktop|laptop|pc|mac|relay)\b/.test(text)
    );
  if (topic === 'backedUp' && /\bbackup (?:is )?on\W*$/.test(text)) return false;
  if (topic === 'expiring') return true;
  // The only date that a count gives is that of the latest capture, when no day was named.
  const givesDate = topic === 'captures' && !period;
  return !/\bnext\b/.test(text) && (givesDate || !/\bwhen\b/.test(text));
}

export function readQuestion(typed: string, allProjects: NamedProject[], localNow: Date): Reading {
  // Names go first, because one may hold a word such as "March" or "Storage".
  const { named, rest: unnamed } = takeFullNames(foldForSearch(typed), allProjects);
  const { period, rest } = takePeriod(unnamed, localNow);
  const projects = named.length > 0 ? named : closestProjects(distinctiveWords(rest), allProjects);
  const types = TYPES.filter(([, pattern]) => rest.match(pattern)).map(([type]) => type);

  const nameWords = new Set(
    projects.flatMap(({ name }) => [...wordsOf(foldForSearch(name)), ...PROJECT_NOUNS]),
  );
  const unknown = distinctiveWords(rest).filter((word) => !nameWords.has(word));
  const isBareScope = (projects.length > 0 || period !== null) && unknown.length === 0;
  const topic =
    TOPICS.find(([, pattern]) => rest.match(pattern))?.[0] ??
    (types.length > 0 || isBareScope ? 'captures' : null);
  if (!topic || COMMAND.test(rest) || OTHER_MEASURE.test(rest)) return { unknown: [] };
  // "Did I photograph the roof?" must not be answered with a count of every photo.
  if (unknown.length > 0) return { unknown };

  const question = { topic, projects, types, period };
  return answerFits(question, unnamed) ? { question } : { unknown: [] };
}
