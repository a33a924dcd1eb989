import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path } from 'react-native-svg';

import type { SpotKind } from '@/services/api-schema.gen';

import { composeIllustration, SCENES } from '../compose-illustration';
import { SpotIllustration } from '../SpotIllustration';

const KINDS = Object.keys(SCENES) as SpotKind[];
const SEEDS = Array.from({ length: 12 }, (_, index) => `spot-${index}`);

it('composes equal pictures for equal seeds', () => {
  expect(composeIllustration('castle', 'spot')).toEqual(composeIllustration('castle', 'spot'));
});

it.each(KINDS)('varies the palette of kind %s by seed', (kind) => {
  expect(new Set(SEEDS.map((seed) => composeIllustration(kind, seed).palette)).size).toBeGreaterThan(1);
});

// The native path parser throws on a value that is not a number.
it.each(KINDS)('composes kind %s from valid paths and colours', (kind) => {
  const layers = SEEDS.flatMap((seed) => composeIllustration(kind, seed).layers);

  expect(layers.filter(({ path }) => !/^M[MLHVCSQTAZe\d .-]+$/i.test(path))).toEqual([]);
  expect(layers.filter(({ fill, stroke }) => !/^(#[\da-f]{6}|water)$/i.test(fill ?? stroke ?? ''))).toEqual([]);
});

it.each(KINDS)('renders kind %s with at most 40 paths', (kind) => {
  render(<SpotIllustration kind={kind} seed="spot" />);

  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(40);
});

it('draws a landscape for a kind that it does not know', () => {
  expect(composeIllustration('glacier' as SpotKind, 'spot').layers).not.toHaveLength(0);
});

it('gives each instance its own gradient ids', () => {
  render(
    <>
      <SpotIllustration kind="lake" seed="spot" />
      <SpotIllustration kind="lake" seed="spot" />
    </>,
  );

  expect(new Set(screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id)).size).toBe(4);
});
