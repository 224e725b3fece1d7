import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { shareCommits } from '../shared-commits';

/** Asks for all of these at once. Work named `bad` fails its transaction with `error`. */
async function play(requests: [key: string, work: string][], error = new Error('refused')) {
  const committed: string[] = [];
  const run = shareCommits<string>(async (_key, works) => {
    if (works.includes('bad')) throw error;
    committed.push(works.join('+'));
    return works.map((work) => work.toUpperCase());
  });
  const answers = await Promise.all(
    requests.map((request) => run(...request).catch(() => 'failed')),
  );
  return { committed, answers };
}

const inOneAccount = (...works: string[]) => works.map((work): [string, string] => ['one', work]);

test('work that waits for a key shares its next commit, and never that of another key', async () => {
  expect(await play([...inOneAccount('a', 'b', 'c'), ['two', 'd']])).toEqual({
    committed: ['a', 'd', 'b+c'],
    answers: ['A', 'B', 'C', 'D'],
  });
});

test('work that fails takes no other with it, and each of those is committed once', async () => {
  expect(await play(inOneAccount('a', 'b', 'bad', 'c'))).toEqual({
    committed: ['a', 'b', 'c'],
    answers: ['A', 'B', 'failed', 'C'],
  });
});

test('a lost connection repeats nothing, since the commit may have happened', async () => {
  const outage = new DrizzleQueryError('commit', [], new Error('Connection terminated'));
  expect(await play(inOneAccount('a', 'b', 'bad'), outage)).toEqual({
    committed: ['a'],
    answers: ['A', 'failed', 'failed'],
  });
});
