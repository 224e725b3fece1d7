import type { RecordStore } from '@sitecairn/capture-core';
import { type BehaviourCase, same } from './case';

export const recordStoreCases: BehaviourCase<RecordStore>[] = [
  {
    name: 'starts with no keys, and takes empty lists',
    async run(records) {
      await records.removeMany([]);
      same([await records.keys(), await records.getMany([])], [[], []]);
    },
  },
  {
    name: 'answers in the order asked, with null for a missing key',
    async run(records) {
      await records.set('a', '1');
      await records.set('b', '2');
      same(await records.getMany(['b', 'absent', 'a']), ['2', null, '1']);
    },
  },
  {
    name: 'replaces a value and keeps any text whole',
    async run(records) {
      const text = `Café 仓库 مستودع 🪨 '"; -- ${'x'.repeat(100_000)}`;
      await records.set('accounts/1/capture/2', 'first');
      await records.set('accounts/1/capture/2', text);
      same(await records.getMany(await records.keys()), [text]);
    },
  },
  {
    name: 'removes only the keys named',
    async run(records) {
      for (const key of ['a', 'ab', 'b']) await records.set(key, key);
      await records.removeMany(['a', 'b', 'absent']);
      same(await records.keys(), ['ab']);
    },
  },
  {
    name: 'keeps every one of many overlapping writes',
    async run(records) {
      const keys = Array.from({ length: 120 }, (_, index) => `key-${index}`);
      await Promise.all(keys.map((key) => records.set(key, key)));
      same(await records.getMany(keys), keys);
      same((await records.keys()).sort(), [...keys].sort());
    },
  },
];
