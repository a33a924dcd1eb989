import { buildDroneModel } from '@test/wallet-builders';

import { mergeModelChanges, searchModels } from '../drone-catalogue';

const MINI = buildDroneModel();
const NANO = buildDroneModel({ id: 'autel-evo-nano', maker: 'Autel', name: 'EVO Nano' });
const NANO_PLUS = buildDroneModel({ id: 'autel-evo-nano-plus', maker: 'Autel', name: 'EVO Nano+' });

it.each([
  ['', [NANO, NANO_PLUS, MINI]],
  [' MINI 4 ', [MINI]],
  ['mini4pro', [MINI]],
  ['pro dji', [MINI]],
  ['evo-nano', [NANO, NANO_PLUS]],
  ['nano plus', [NANO_PLUS]],
  ['mini 3', []],
  ['[.*', []],
])('searches the catalogue for %j', (query, expectedModels) => {
  expect(searchModels([NANO, NANO_PLUS, MINI], query)).toEqual(expectedModels);
});

it('merges changed and new models into the saved catalogue, ordered by name', () => {
  const changedMini = { ...MINI, weightG: 248 };
  const saved = { items: [NANO, MINI], cursor: 'first' };
  expect(mergeModelChanges(saved, { items: [changedMini, NANO_PLUS], cursor: 'second' })).toEqual({
    items: [NANO, NANO_PLUS, changedMini],
    cursor: 'second',
  });
});
