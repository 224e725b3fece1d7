import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** Each purpose has its own stream, so that one more throw for one purpose shifts no other. */
export function createDice(seed: number, purpose: string) {
  let throws = 0;
  const bytes = (outputLength: number) =>
    createHash('shake256', { outputLength }).update(`${seed} ${purpose} ${throws++}`).digest();
  const fraction = () => bytes(4).readUInt32BE() / 2 ** 32;
  /** Both ends are included. */
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));
  const pick = <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)];

  return {
    bytes,
    between,
    pick,
    chance: (share: number) => fraction() < share,
    weighted: <Name extends string>(weights: Partial<Record<Name, number>>) =>
      pick(
        Object.entries(weights).flatMap(([name, weight]) =>
          Array<Name>(weight as number).fill(name as Name),
        ),
      ),
  };
}
