import type { Position } from '@/features/legality/geodesy';

import { closeRing, createOutlineHistory, reduceOutline, type OutlineAction } from '../outline';

const SOUTH_WEST: Position = [8, 46];
const SOUTH_EAST: Position = [8.1, 46];
const NORTH_EAST: Position = [8.1, 46.1];
const NORTH_WEST: Position = [8, 46.1];
const SQUARE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

const createAddAction = (position: Position): OutlineAction => ({ type: 'addVertex', position, snapDistanceM: 100 });

function applyActions(vertices: Position[], actions: OutlineAction[]) {
  return actions.reduce(reduceOutline, createOutlineHistory(closeRing(vertices))).current;
}

it('keeps the order in which a concave outline is drawn', () => {
  const concaveVertices: Position[] = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, [8.05, 46.01], NORTH_WEST];
  expect(applyActions([], concaveVertices.map(createAddAction)).vertices).toEqual(concaveVertices);
});

it('splits the nearest edge when no vertex is selected', () => {
  const { vertices } = applyActions(SQUARE, [createAddAction([8.12, 46.05])]);
  expect(vertices).toEqual([SOUTH_WEST, SOUTH_EAST, [8.12, 46.05], NORTH_EAST, NORTH_WEST]);
});

it('splits a tapped edge although another vertex is selected', () => {
  const { vertices } = applyActions(SQUARE, [{ type: 'selectVertex', index: 2 }, createAddAction([8.05, 46.0001])]);
  expect(vertices[1]).toEqual([8.05, 46.0001]);
});

it('ignores a vertex at the position of another one', () => {
  expect(applyActions(SQUARE, [createAddAction([...NORTH_EAST])]).vertices).toEqual(SQUARE);
});

it('moves the selected vertex', () => {
  const { vertices } = applyActions(SQUARE, [
    { type: 'selectVertex', index: 1 },
    { type: 'moveVertex', position: [8.2, 46] },
  ]);
  expect(vertices).toEqual([SOUTH_WEST, [8.2, 46], NORTH_EAST, NORTH_WEST]);
});

it('removes the selected vertex and selects its predecessor', () => {
  const outline = applyActions(SQUARE, [{ type: 'selectVertex', index: 0 }, { type: 'removeVertex' }]);
  expect(outline).toMatchObject({ vertices: [SOUTH_EAST, NORTH_EAST, NORTH_WEST], selectedIndex: 2 });
});

it('undoes the last edit and skips selections', () => {
  const { vertices } = applyActions(SQUARE, [
    createAddAction([8.12, 46.05]),
    { type: 'selectVertex', index: 0 },
    { type: 'undo' },
  ]);
  expect(vertices).toEqual(SQUARE);
});

it('drops the repeated positions of an imported ring', () => {
  expect(applyActions([SOUTH_WEST, ...SQUARE, SOUTH_WEST], []).vertices).toEqual(SQUARE);
});
