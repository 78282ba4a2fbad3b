import { Exact } from '../exact/Exact';
import { nameLabel, segment } from '../figure/parts';
import type { Parts } from '../figure/types';
import { points } from '../notation/expr';
import { math } from '../notation/math';
import { phrase, type Phrase } from '../notation/phrase';
import type { ExactVector } from './ExactVector';
import type { Solid } from './solids/registry';

/** A point of a solid in a way that suits any sizes: `A`, `C1`, or `A-B@1/3`, a third of the way from A to B. */
export type PointRef = string;

/** Letters that a problem gives to its points, by reference. */
export type Letters = Readonly<Record<PointRef, string>>;

export interface NamedPoint {
  /** The first reference that led to this point. */
  ref: PointRef;
  name: string;
  at: ExactVector;
}

interface Division {
  from: string;
  to: string;
  share: Exact;
}

const DIVISION = /^(\w+)-(\w+)@(\d+)(?:\/([1-9]\d*))?$/;

/** O, P, R, S and V are left out: they stand for centres, the apex, radii, areas and volumes. */
const NEW_LETTERS = [...'EFGHMNQKLTIJUWXYZ'];

function divisionOf(ref: PointRef): Division | null {
  const match = DIVISION.exec(ref);
  return match && { from: match[1], to: match[2], share: Exact.ratio(BigInt(match[3]), BigInt(match[4] ?? 1)) };
}

export function isPointOf(solid: Solid, ref: PointRef): boolean {
  const names = Object.keys(solid.points);
  const division = divisionOf(ref);
  if (!division) return names.includes(ref);
  return names.includes(division.from) && names.includes(division.to) && division.share.compare(1) <= 0;
}

/** Throws if the solid has no such point. */
export function locate(solid: Solid, ref: PointRef): ExactVector {
  if (!isPointOf(solid, ref)) throw new RangeError(`A ${solid.type} has no point ${ref}`);
  const division = divisionOf(ref);
  return division ? solid.points[division.from].lerp(solid.points[division.to], division.share) : solid.points[ref];
}

/** The letters that neither the solid nor `taken` uses, in the order in which new points get them. */
export const freeLetters = (solid: Solid, taken: readonly string[] = []): string[] =>
  NEW_LETTERS.filter((letter) => !(letter in solid.points) && !taken.includes(letter));

/** One named point for each reference. References to the same place give the same object. */
export function namePoints(solid: Solid, refs: readonly PointRef[], letters: Letters = {}): NamedPoint[] {
  const known: NamedPoint[] = [
    ...Object.entries(solid.points).map(([name, at]) => ({ ref: name, name, at })),
    ...Object.entries(letters).map(([ref, name]) => ({ ref, name, at: locate(solid, ref) })),
  ];
  const free = freeLetters(solid, Object.values(letters));
  return refs.map((ref) => {
    const at = locate(solid, ref);
    const same = known.find((point) => point.at.equals(at));
    if (same) return same;
    const [name] = free.splice(0, 1);
    known.push({ ref, name, at });
    return known[known.length - 1];
  });
}

/** What each new point is: "E is the midpoint of AB". */
export function definitionsOf(named: readonly NamedPoint[]): Phrase[] {
  return [...new Set(named)].flatMap(({ ref, name }) => {
    const division = divisionOf(ref);
    if (!division) return [];
    const { from, to, share } = division;
    const values = { point: points(name), line: points(from, to) };
    if (share.mul(2).equals(1)) return [phrase('picking.isMidpoint', values)];
    return [phrase('picking.divides', { ...values, ratio: math`${points(from, name)} = ${share}${values.line}` })];
  });
}

/** The dots and letters of picked points, with the segments that they divide where the plain figure lacks those. */
export function pointParts(solid: Solid, named: readonly NamedPoint[]): Parts {
  const distinct = [...new Set(named)];
  const { shape, lettered } = solid;
  const place = (name: string) => solid.points[name].toVector3();
  const edges = shape.kind === 'polyhedron' ? shape.edges : [];
  const carriers = distinct
    .flatMap(({ ref }) => divisionOf(ref) ?? [])
    .filter(({ from, to }) => !edges.some((edge) => edge.includes(from) && edge.includes(to)));
  const ends = new Set(carriers.flatMap(({ from, to }) => [from, to]));
  const unlettered = [...ends].filter((end) => !lettered.includes(end) && !distinct.some(({ name }) => name === end));
  return {
    surfaces: [],
    lines: carriers.map(({ from, to }) => segment(place(from), place(to), 'fine')),
    dots: distinct.map(({ at }) => ({ at: at.toVector3(), tone: 'accent', size: 1.4 })),
    labels: [
      ...unlettered.map((name) => nameLabel(name, place(name))),
      ...distinct.map(({ name, at }) => nameLabel(name, at.toVector3(), 'accent')),
    ],
  };
}
