import { mergeTileColumns } from '../tile';

it('joins adjacent tiles of a column and keeps a gap open', () => {
  const tiles = [49, 46, 47].map((south) => ({ west: 8, south }));

  expect(mergeTileColumns(tiles)).toEqual([
    { west: 8, south: 46, east: 9, north: 48 },
    { west: 8, south: 49, east: 9, north: 50 },
  ]);
});
