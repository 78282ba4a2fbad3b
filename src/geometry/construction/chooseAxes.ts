/** The axes that a teacher would choose. Every choice is a right one, so they are compared in doubles. */
import { Vector3 } from 'three';

import { meanOf } from '../../figure/compose';
import { placeOf, pointOf } from '../model/points';
import type { Model, Point } from '../model/types';
import { around } from '../space/polygon';
import { Vector } from '../space/Vector';
import { cornersAsRead } from './wording';

/** A place that is named, or that one sentence constructs from the points `of`. */
export interface Site {
  kind: 'named' | 'midpoint' | 'centre' | 'diagonals' | 'foot' | 'roundCentre';
  of: readonly Point[];
  at: Vector3;
  cost: number;
}

/** An axis runs to a site, or parallel to an edge, or else is known only as perpendicular to the others. */
export interface Axis {
  along: Vector3;
  to?: Site;
  edge?: readonly Point[];
  cost: number;
}

/** The plane of two axes. A round body's has no corners. */
export interface Floor {
  corners: Point[];
  inward: Vector;
}

export interface AxesChoice {
  floor: Floor;
  origin: Site;
  /** Right-handed. The last is perpendicular to the floor. */
  axes: Axis[];
  cost: number;
}

/** What each thing adds to the working, beside three edges at a vertex of the base. */
const COST = {
  marked: 0.05,
  noEdge: 0.1,
  parallel: 0.7,
  constructed: 0.8,
  foot: 0.95,
  guide: 0.35,
  upright: 1.9,
  sideFace: 1.2,
  unnamed: 2.2,
};
/** Between equals, the x axis comes toward the viewer, as in the textbook. It never outweighs a `COST`. */
const TIE = 0.01;
const TOLERANCE = 1e-9;

const isAlong = (unit: Vector3, other: Vector3): boolean => unit.distanceToSquared(other) < TOLERANCE ** 2;
const made = (kind: Site['kind'], of: readonly Point[], at: Vector3): Site => ({
  kind,
  of,
  at,
  cost: kind === 'foot' ? COST.foot : COST.constructed,
});

/** The centre of a regular polygon, or where a quadrilateral's diagonals meet. */
function centresOf(corners: readonly Point[], normal: Vector3): Site[] {
  if (corners.length === 0) return [made('roundCentre', [], new Vector3())];
  const places = corners.map(placeOf);
  if (corners.length === 4) {
    const [a, b, c, d] = places;
    const across = d.clone().sub(b).cross(normal);
    const share = b.clone().sub(a).dot(across) / c.clone().sub(a).dot(across);
    return [made('diagonals', corners, a.lerp(c, share))];
  }
  const centre = meanOf(places);
  const allEqual = (lengths: number[]) => lengths.every((length) => Math.abs(length / lengths[0] - 1) < TOLERANCE);
  const isRegular =
    allEqual(places.map((place) => place.distanceTo(centre))) &&
    allEqual(around(places).map(([from, to]) => from.distanceTo(to)));
  return isRegular ? [made('centre', corners, centre)] : [];
}

/** The top's centre. It costs little, since it is constructed as the base's is. */
function topCentreOf(model: Model): Site[] {
  const { body } = model;
  const top = body.kind === 'polyhedron' && body.faces.find(({ region }) => region === 'top');
  const centres = top ? centresOf(cornersAsRead(model, top), body.planeOf(top).normal.toVector3()) : [];
  return centres.map((centre) => ({ ...centre, cost: COST.noEdge }));
}

class Search {
  best?: AxesChoice;
  private readonly sites: Site[];
  private readonly edges: { ends: Point[]; along: Vector3 }[];
  private readonly slack: number;

  constructor(model: Model) {
    const named = [...model.points.values()].map((point): Site => ({
      kind: 'named',
      of: [point],
      at: placeOf(point),
      cost: point.definition ? COST.marked : 0,
    }));
    const segments = model.segments.map((ids) => ids.map((id) => pointOf(model, id)));
    this.sites = [
      ...named,
      ...segments.map((ends) => made('midpoint', ends, meanOf(ends.map(placeOf)))),
      ...topCentreOf(model),
    ];
    this.edges = segments
      .flatMap((ends) => [ends, [ends[1], ends[0]]])
      .map((ends) => ({ ends, along: placeOf(ends[1]).sub(placeOf(ends[0])).normalize() }));
    this.slack = TOLERANCE * Math.max(TOLERANCE, ...named.map(({ at }) => at.length()));
  }

  /** Whether a choice of this cost would be taken. */
  improves(cost: number): boolean {
    return !this.best || cost < this.best.cost - TOLERANCE;
  }

  tryFloor(floor: Floor, cost: number): void {
    const up = floor.inward.toVector3().normalize();
    const level = floor.corners.length > 0 ? placeOf(floor.corners[0]).dot(up) : 0;
    const isInFloor = ({ at }: Site) => Math.abs(at.dot(up) - level) < this.slack;
    const feet = this.sites
      .filter((site) => site.kind === 'named' && site.cost === 0 && floor.corners.length > 0 && !isInFloor(site))
      .map(({ of, at }) => made('foot', of, at.clone().addScaledVector(up, level - at.dot(up))));
    for (const origin of [
      ...this.sites.filter((site) => site.of.length < 3 && isInFloor(site)),
      ...centresOf(floor.corners, up),
      ...feet,
    ]) {
      // A round body's axes meet on its own.
      const suits = floor.corners.length > 0 || origin.at.length() < this.slack;
      if (suits && this.improves(cost + origin.cost)) this.tryOrigin(floor, up, origin, cost + origin.cost);
    }
  }

  private tryOrigin(floor: Floor, up: Vector3, origin: Site, spent: number): void {
    const lines = this.linesFrom(origin, up);
    const axisAlong = (along: Vector3, cost: number) =>
      lines.find((line) => isAlong(line.along, along)) ?? { along, cost };
    const z = axisAlong(up, COST.upright);
    const level = lines.filter(({ along }) => !isAlong(along, up));
    let found: Axis[] | undefined;
    let least = Infinity;
    for (const line of level.length > 0 ? level : [{ along: new Vector3(1, 0, 0), cost: COST.unnamed }]) {
      if (line.cost > least || !this.improves(spent + z.cost + line.cost)) break;
      const left = axisAlong(up.clone().cross(line.along), COST.unnamed);
      const right = axisAlong(left.along.clone().negate(), COST.unnamed);
      for (const [x, y] of [
        [line, left],
        [right, line],
      ]) {
        const cost = x.cost + y.cost + TIE * (1 + x.along.y);
        if (cost < least) [found, least] = [[x, y, z], cost];
      }
    }
    const cost = found ? found.reduce((sum, axis) => sum + axis.cost, spent) : Infinity;
    if (found && this.improves(cost)) this.best = { floor, origin, axes: found, cost };
  }

  /** The lines from an origin that can be named and run in the floor or straight up from it, cheapest first. */
  private linesFrom(origin: Site, up: Vector3): Axis[] {
    const suits = (along: Vector3) => Math.abs(along.dot(up)) < TOLERANCE || isAlong(along, up);
    const lines: Axis[] = [];
    const along = new Vector3();
    for (const to of this.sites) {
      if (along.subVectors(to.at, origin.at).length() < this.slack || !suits(along.normalize())) continue;
      const isEdge =
        origin.kind === 'named' &&
        to.kind === 'named' &&
        this.edges.some(({ ends }) => ends[0] === origin.of[0] && ends[1] === to.of[0]);
      const cost = to.cost + (isEdge ? 0 : COST.noEdge) + (to.kind === 'midpoint' ? COST.guide : 0);
      lines.push({ along: along.clone(), to, cost });
    }
    for (const edge of this.edges) {
      if (suits(edge.along)) lines.push({ along: edge.along, edge: edge.ends, cost: COST.parallel });
    }
    return lines.sort((a, b) => a.cost - b.cost);
  }
}

export function chooseAxes(model: Model): AxesChoice {
  const { body } = model;
  const search = new Search(model);
  if (body.kind !== 'polyhedron') search.tryFloor({ corners: [], inward: Vector.UP }, 0);
  else {
    for (const [i, face] of body.faces.entries()) {
      const cost = i === 0 ? 0 : COST.sideFace;
      if (!search.improves(cost)) break;
      search.tryFloor({ corners: cornersAsRead(model, face), inward: body.planeOf(face).normal.scale(-1) }, cost);
    }
  }
  return search.best!;
}
