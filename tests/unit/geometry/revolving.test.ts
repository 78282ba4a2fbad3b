import { Triangle, type Vector3 } from 'three';

import type { SolidType } from '../../../src/geometry/solids/registry';
import { plainText } from '../../../src/notation/plainText';
import { type Params, solidOf } from '../../../src/reading/readSolid';
import { viewerAnimation, viewerTool } from '../../../src/tools/viewer';

const areaOf = (polygons: Vector3[][]) =>
  polygons
    .flatMap(([first, ...rest]) => rest.slice(1).map((corner, i) => new Triangle(first, rest[i], corner).getArea()))
    .reduce((sum, area) => sum + area);

describe.each<[SolidType, Params, number, number, string[]]>([
  ['cylinder', { r: '1', h: '3' }, 8 * Math.PI, 6, ['r = 1', 'h = 3']],
  ['cone', { r: '3', h: '4' }, 24 * Math.PI, 12, ['r = 3', 'h = 4', 'l = 5']],
  ['coneFrustum', { R: '1', r: '4', h: '4' }, 42 * Math.PI, 20, ['R = 1', 'r = 4', 'h = 4', 'l = 5']],
  ['sphere', { r: '2' }, 16 * Math.PI, 4 * Math.PI, ['R = 2']],
  ['torus', { R: '3', r: '1' }, 12 * Math.PI ** 2, 2 * Math.PI, ['r = 1', 'R = 3']],
])('a %s', (type, params, surface, section, sizes) => {
  const solid = solidOf(type, params);
  const shown = (state: object) => viewerAnimation(solid, { ...viewerTool.initial(solid), ...state });

  test.each([0.1, 0.5, 0.9])('has swept %d of its surface after that share of a turn', (t) => {
    const { points, facets } = shown({ revolving: true })
      .at(t)
      .surfaces.find(({ kind }) => kind === 'sheet');
    const swept = areaOf(facets.map((facet) => facet.map((i) => points[i])));
    expect(Math.abs(swept / (t * surface) - 1)).toBeLessThan(0.02);
  });

  test('shows its axial section with its sizes', () => {
    const { surfaces, labels } = shown({ chosen: 'axialArea' }).at(0);
    expect(areaOf(surfaces.flatMap(({ polygons = [] }) => polygons)) / section).toBeCloseTo(1, 2);
    expect(labels.filter(({ role }) => role === 'value').map(({ text }) => plainText(text))).toEqual(sizes);
    const { findings } = viewerTool.present(solid, viewerTool.initial(solid)).report;
    expect(findings.find(({ id }) => id === 'axialArea')!.quantity.value.toNumber()).toBeCloseTo(section, 9);
  });
});
