/** The base of a regular prism, pyramid or frustum. */
import { cosDegrees, sinDegrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import type { Places } from '../model/bodies';
import { Vector } from '../space/Vector';

export const SIDE_COUNTS = [3, 4, 5, 6, 7, 8] as const;

export type SideCount = (typeof SIDE_COUNTS)[number];

export const cornerLetters = (sides: SideCount): string[] => [...'ABCDEFGH'.slice(0, sides)];

/** A on the left, B in front and C on the right, with AC dashed. */
const TRIANGLE_POSE: Pose = { azimuth: -42, elevation: 20, front: -30 };

/** AB is in front, turned so that no lateral edge covers another, or the axis. */
const AZIMUTHS = { 4: -68, 5: -83, 6: -75, 7: -85, 8: -79 };

export const poseOn = (sides: SideCount): Pose =>
  sides === 3 ? TRIANGLE_POSE : { azimuth: AZIMUTHS[sides], elevation: 19, front: -90 };

/** A heptagon's corners cannot be written with roots, and sums of their cosines would never simplify. */
const withRootsOnly = (value: Real): Real =>
  value.form?.some(({ factors }) => factors.some(({ kind }) => kind !== 'sqrt'))
    ? Real.approximate(value.toNumber())
    : value;

const unitPolygons = new Map<SideCount, { corners: Vector[]; centre: Vector }>();

function unitPolygon(sides: SideCount) {
  let polygon = unitPolygons.get(sides);
  if (!polygon) {
    const corners = [Vector.ZERO];
    for (let i = 0; i < sides - 1; i++) {
      const heading = Real.ratio(360 * i, sides);
      const [x, y] = [cosDegrees(heading), sinDegrees(heading)].map(withRootsOnly);
      corners.push(corners[i].add(new Vector(x, y, 0)));
    }
    unitPolygons.set(sides, (polygon = { corners, centre: Vector.mean(corners) }));
  }
  return polygon;
}

/** In z = 0 and anticlockwise, with A at the origin and AB along +x. */
export function regularPolygon(sides: SideCount, edge: Real): Places {
  const { corners } = unitPolygon(sides);
  return Object.fromEntries(cornerLetters(sides).map((id, i) => [id, corners[i].scale(edge)]));
}

export const aboveCentre = (sides: SideCount, edge: Real, height: Real): Vector =>
  unitPolygon(sides)
    .centre.scale(edge)
    .add(new Vector(0, 0, height));

/** In notation's source form, with # for the edge, or in an area for its square. */
const SOURCES: Record<SideCount, Record<'area' | 'apothem' | 'circumradius', string>> = {
  3: { area: '\\frac{\\sqrt{3}}{4}#', apothem: '\\frac{\\sqrt{3}}{6}#', circumradius: '\\frac{\\sqrt{3}}{3}#' },
  4: { area: '#', apothem: '\\frac{#}{2}', circumradius: '\\frac{\\sqrt{2}}{2}#' },
  5: { area: '\\frac{5#}{4\\tan 36°}', apothem: '\\frac{#}{2\\tan 36°}', circumradius: '\\frac{#}{2\\sin 36°}' },
  6: { area: '\\frac{3\\sqrt{3}}{2}#', apothem: '\\frac{\\sqrt{3}}{2}#', circumradius: '#' },
  7: {
    area: '\\frac{7#}{4\\tan\\frac{180°}{7}}',
    apothem: '\\frac{#}{2\\tan\\frac{180°}{7}}',
    circumradius: '\\frac{#}{2\\sin\\frac{180°}{7}}',
  },
  8: { area: '2(1+\\sqrt{2})#', apothem: '\\frac{1+\\sqrt{2}}{2}#', circumradius: '\\frac{#}{2\\sin 22.5°}' },
};

/** The formula of one of the polygon's measures. `of` may be a sum, which gets brackets where it is a factor. */
export function polygonSource(sides: SideCount, measure: keyof (typeof SOURCES)[3], of: string): string {
  const source = SOURCES[sides][measure];
  const standsAlone = source === '#' || source.includes('{#}');
  return source.replace('#', /[+−]/.test(of) && !standsAlone ? `(${of})` : of);
}
