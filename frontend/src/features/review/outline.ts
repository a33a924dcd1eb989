import { createRuler, type Position } from '@/features/legality/geodesy';

const MAX_UNDO_COUNT = 100;

/** The editable points of a zone. It holds both shapes, so switching between them loses nothing. */
export interface Outline {
  /** The outer ring of the polygon, without the closing vertex. */
  vertices: Position[];
  selectedIndex: number | null;
  circleCenter: Position | null;
}

export interface OutlineHistory {
  current: Outline;
  previous: Outline[];
}

export type OutlineAction =
  /** A position within `snapDistanceM` of an edge splits that edge. Any other follows the selected vertex. */
  | { type: 'addVertex'; position: Position; snapDistanceM: number }
  | { type: 'moveVertex' | 'setCircleCenter'; position: Position }
  | { type: 'selectVertex'; index: number }
  | { type: 'removeVertex' | 'undo' };

function arePositionsEqual(first: Position, second: Position | undefined): boolean {
  return first[0] === second?.[0] && first[1] === second[1];
}

export function closeRing(vertices: Position[]): Position[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

/** Starts from a closed GeoJSON ring. Repeated positions are dropped, because they read as a self-intersection. */
export function createOutlineHistory(ring: Position[] = []): OutlineHistory {
  const vertices = ring.slice(0, -1).filter((position, index) => !arePositionsEqual(position, ring[index + 1]));
  return { current: { vertices, selectedIndex: null, circleCenter: null }, previous: [] };
}

function findInsertionIndex({ vertices, selectedIndex }: Outline, position: Position, snapDistanceM: number): number {
  if (vertices.length < 3) return (selectedIndex ?? vertices.length - 1) + 1;
  const ruler = createRuler({ lng: position[0], lat: position[1] });
  const nearestEdge = ruler.pointOnLine(closeRing(vertices), position);
  const isOnEdge = ruler.distance(position, nearestEdge.point) <= snapDistanceM;
  return (selectedIndex === null || isOnEdge ? nearestEdge.index : selectedIndex) + 1;
}

function addVertex(outline: Outline, position: Position, snapDistanceM: number): Outline {
  const index = findInsertionIndex(outline, position, snapDistanceM);
  const vertices = [...outline.vertices.slice(0, index), position, ...outline.vertices.slice(index)];
  return { ...outline, vertices, selectedIndex: index };
}

function removeVertex(outline: Outline, removedIndex: number): Outline {
  const vertices = outline.vertices.filter((_vertex, index) => index !== removedIndex);
  const selectedIndex = vertices.length > 0 ? (removedIndex + vertices.length - 1) % vertices.length : null;
  return { ...outline, vertices, selectedIndex };
}

/** Returns `outline` itself when `action` does not apply to it. */
function editOutline(outline: Outline, action: OutlineAction): Outline {
  const { vertices, selectedIndex } = outline;
  if (action.type === 'setCircleCenter') return { ...outline, circleCenter: action.position };
  if ('position' in action && vertices.some((vertex) => arePositionsEqual(vertex, action.position))) return outline;
  if (action.type === 'addVertex') return addVertex(outline, action.position, action.snapDistanceM);
  if (selectedIndex === null) return outline;
  if (action.type === 'moveVertex') {
    return {
      ...outline,
      vertices: vertices.map((vertex, index) => (index === selectedIndex ? action.position : vertex)),
    };
  }
  return removeVertex(outline, selectedIndex);
}

export function reduceOutline(history: OutlineHistory, action: OutlineAction): OutlineHistory {
  const { current, previous } = history;
  if (action.type === 'undo') return { current: previous.at(-1) ?? current, previous: previous.slice(0, -1) };
  if (action.type === 'selectVertex') return { previous, current: { ...current, selectedIndex: action.index } };
  const edited = editOutline(current, action);
  return edited === current ? history : { current: edited, previous: [...previous, current].slice(-MAX_UNDO_COUNT) };
}
