import { Triangle } from 'three';

import type { Figure } from '../../../src/figure/types';
import { foldAnimation } from '../../../src/geometry/conditions/foldAnimation';
import { dihedral, fold, middle, ON_A_TRAPEZOID, same, shape, solved } from '../../support/stating';

const RECTANGLE = [shape('ABCD', 'rectangle'), same('AB', 4), same('AD', 2), middle('E', 'AB')];
const animation = foldAnimation(solved([...RECTANGLE, fold('ABCD', 'DE', 'AP'), same(dihedral('PDEC'), 90)]))!;

const areaOf = ({ surfaces }: Figure) =>
  surfaces
    .flatMap((surface) => (surface.kind === 'panel' ? [surface.corners] : []))
    .flatMap((corners) =>
      corners.slice(2).map((corner, i) => new Triangle(corners[0], corners[i + 1], corner).getArea()),
    )
    .reduce((sum, area) => sum + area);

test('the paper keeps its area all the way', () => {
  for (const t of [0, 0.3, 0.7, 1]) expect(areaOf(animation.at(t))).toBeCloseTo(8, 9);
});

test('the corner goes from its place in the plane to above the crease, where it takes its new letter', () => {
  const [first, last] = [0, 1].map((t) => animation.at(t).labels.find(({ id }) => id === 'A')!);
  expect(first.at.length()).toBeCloseTo(0, 9);
  expect(last.at.toArray()).toEqual([1, 1, Math.SQRT2].map((each) => expect.closeTo(each, 9)));
  expect([first.text, last.text]).toMatchObject([{ name: 'A' }, { name: 'P' }]);
});

test('a figure without a fold has no animation', () => {
  expect(foldAnimation(solved(ON_A_TRAPEZOID))).toBeNull();
});
