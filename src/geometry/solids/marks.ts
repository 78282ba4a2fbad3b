/** What the figure shows of a size or a formula. */
import type { Vector3 } from 'three';

import { joinParts, meanOf } from '../../figure/compose';
import { lengthLabel, levelCircle, rightAngleMark, segment, sides, translucentPolygon } from '../../figure/parts';
import type { Line, Parts } from '../../figure/types';
import type { Expr } from '../../notation/expr';
import { readMath } from '../../notation/math';
import type { Tone } from '../../theme/theme';
import { labelOf, shownPoints } from '../model/modelFigure';
import { letterFor } from '../model/points';
import type { Point, PointId, Segment } from '../model/types';
import { around } from '../space/polygon';
import type { Vector } from '../space/Vector';
import { inputsOf, isFormula, keysIn, quantityOf, type Statable } from './formulas';
import type { Solid } from './registry';
import { axialSection } from './revolving';
import type { Formula, MarkedLength } from './types';

/** What is written beside a quantity. */
export type Caption = (quantity: Statable) => Expr;

const SAME = 1e-9;
/** A base's letter stands this share of the way from its centre to its rim, clear of the height and the radius. */
const OFF_CENTRE = 0.5;

/** Draws on one solid, whose guides it can reach as it does its points. */
class Marker {
  private readonly guides: Readonly<Record<PointId, Vector>>;

  constructor(
    private readonly solid: Solid,
    private readonly caption: Caption,
  ) {
    this.guides = solid.kind.guides?.(solid.sizes, solid) ?? {};
  }

  /** A quantity's length, rim or base, with its caption. A length is put on an equal side of `triangle` if there is one. */
  quantity(quantity: Statable, tone: Tone, triangle?: MarkedLength['triangle']): Partial<Parts> {
    const length = isFormula(quantity) ? quantity.length : quantity;
    if (!length) return this.base(quantity as Formula, tone);
    const ends = around(triangle ?? []).find((side) => this.isTranslate(side, length.between)) ?? length.between;
    const [from, to] = ends.map(this.place);
    const awayFrom = triangle && meanOf(triangle.map(this.place));
    const isLettered = !isFormula(quantity) || quantity.symbol;
    return {
      lines: [segment(from, to, tone)],
      dots: ends
        .filter((id) => id in this.guides && !triangle?.includes(id))
        .map((id) => ({ at: this.place(id), tone })),
      labels: isLettered
        ? [{ ...lengthLabel(`size-${quantity.key}`, from, to, this.caption(quantity), tone), awayFrom }]
        : [],
    };
  }

  /** The right triangle that gives a length, with letters for the corners that have none. */
  triangle({ triangle, scaffold = [] }: Partial<MarkedLength> = {}): Partial<Parts> {
    if (!triangle) return {};
    const taken: string[] = [];
    const pointOf = (id: PointId): Point => {
      const at = this.guides[id];
      const point = at ? { name: letterFor(this.solid, at, id, taken), at } : this.solid.points.get(id)!;
      taken.push(point.name);
      return point;
    };
    const shown = shownPoints(this.solid).map(({ name }) => name);
    const labels = triangle
      .map(pointOf)
      .filter(({ name }) => !shown.includes(name))
      .map((point) => labelOf(point, 'helper'));
    const corners = triangle.map(this.place);
    // Between equal bases it has no width.
    if (around(corners).some(([from, to]) => from.distanceTo(to) < SAME)) return {};
    return {
      surfaces: [translucentPolygon(corners, 'accentTint')],
      lines: [
        ...scaffold.map(([from, to]) => segment(this.place(from), this.place(to), 'fine')),
        ...sides(corners, 'helper'),
        rightAngleMark(corners[1], corners[0], corners[2], 'helper'),
      ],
      dots: labels.map(({ at }) => ({ at, tone: 'helper' })),
      labels,
    };
  }

  private readonly place = (id: PointId): Vector3 => (this.guides[id] ?? this.solid.points.get(id)!.at).toVector3();

  private isTranslate(first: Segment, second: Segment): boolean {
    const [a, b] = [first, second].map(([from, to]) => this.place(to).sub(this.place(from)));
    return Math.min(a.distanceTo(b), a.add(b).length()) < SAME;
  }

  private rimOf(region: 'base' | 'top'): Line[] {
    const { body } = this.solid;
    if (body.kind === 'polyhedron')
      return sides(body.faces.find((face) => face.region === region)!.corners.map(this.place), 'accent');
    const [centre, end] = (region === 'top' ? ['O1', 'B1'] : ['O', 'B']).map(this.place);
    return [levelCircle(centre, centre.distanceTo(end), 'accent')];
  }

  private base(formula: Formula, tone: Tone): Partial<Parts> {
    const region = formula.rim ?? formula.face;
    if (!region) return {};
    const rim = this.rimOf(region);
    const corner = this.place(region === 'top' ? 'A1' : 'A');
    const label = { id: `size-${formula.key}`, text: this.caption(formula), tone, role: 'value' as const };
    if (formula.face) {
      // A lit base that faces away would not show.
      const corners = rim.flatMap(({ points }) => points.slice(1));
      const at = meanOf(corners).lerp(corner, OFF_CENTRE);
      return { surfaces: [translucentPolygon(corners, 'accentTint')], labels: [{ ...label, at, awayFrom: corner }] };
    }
    const along = rim[rim.length - 1].points;
    return { lines: rim, labels: [{ ...label, at: rim.length > 1 ? meanOf(along) : corner, along }] };
  }
}

/** A quantity in the accent colour, and each letter of its formula in the helper's. */
export function marksOf(solid: Solid, quantity: Statable, caption: Caption): Parts {
  const { kind, sizes } = solid;
  // A top that has shrunk to nothing has taken its points with it.
  if (kind.fields.some(({ key }) => sizes[key].isZero())) return joinParts();
  const marker = new Marker(solid, caption);
  const formula = isFormula(quantity) ? quantity : null;
  const length = isFormula(quantity) ? quantity.length : quantity;
  const inGeneral = formula?.general ? keysIn(kind, readMath(formula.general)) : [];
  const keys = new Set([...inGeneral, ...(formula ? inputsOf(kind, formula) : []), ...(formula?.section ?? [])]);
  return joinParts(
    formula?.section ? axialSection(solid) : marker.triangle(length),
    ...[...keys].map((key) => marker.quantity(quantityOf(kind, key)!, 'helper', length?.triangle)),
    marker.quantity(quantity, 'accent', length?.triangle),
  );
}
