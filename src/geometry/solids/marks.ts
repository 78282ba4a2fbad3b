import type { Vector3 } from 'three';
import { meanOf } from '../../figure/compose';
import { translucentPolygon, lengthLabel, nameLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Parts } from '../../figure/types';
import { readMath } from '../../notation/math';
import type { SizeField, SolidBody } from './types';

const locate = ({ points, guides }: SolidBody, name: string): Vector3 => (points[name] ?? guides?.[name]).toVector3();

/** A segment in the accent colour, with the letter that the formula gives it. */
function lengthMark(body: SolidBody, [from, to]: readonly [string, string], letter: string): Parts {
  const ends = [locate(body, from), locate(body, to)] as const;
  return {
    surfaces: [],
    lines: [segment(...ends, 'accent')],
    dots: [],
    labels: [lengthLabel('measured', ...ends, readMath(letter), 'accent')],
  };
}

/**
 * A length with the right triangle that gives it. `corners` names the triangle with its right angle in the middle,
 * and `measured` is the side in question.
 */
export function triangleMark(
  body: SolidBody,
  corners: readonly [string, string, string],
  letter: string,
  measured: readonly [string, string] = [corners[0], corners[2]],
): Parts {
  const [first, corner, last] = corners.map((name) => locate(body, name));
  const length = lengthMark(body, measured, letter);
  const inside = meanOf([first, corner, last]);
  const unlettered = corners.filter((name) => !body.lettered.includes(name));
  return {
    surfaces: [translucentPolygon([first, corner, last], 'accentTint')],
    lines: [
      segment(first, corner, 'helper'),
      segment(corner, last, 'helper'),
      segment(first, last, 'helper'),
      rightAngleMark(corner, first, last, 'helper'),
      ...length.lines,
    ],
    dots: unlettered.map((name) => ({ at: locate(body, name), tone: 'helper' })),
    labels: [
      ...unlettered.map((name) => nameLabel(name, locate(body, name), 'helper')),
      { ...length.labels[0], awayFrom: inside },
    ],
  };
}

/** The length that a size sets. */
export function sizeMark(body: SolidBody, { key, between, acrossBase }: SizeField): Parts {
  if (acrossBase) return triangleMark(body, [...between, acrossBase], key, between);
  const inside = between.filter((name) => !(name in body.points));
  return {
    ...lengthMark(body, between, key),
    dots: inside.map((name) => ({ at: locate(body, name), tone: 'accent' })),
  };
}
