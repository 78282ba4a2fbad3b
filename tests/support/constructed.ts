import { joinOf, withMarks } from '../../src/geometry/model/points';
import type { Mark, PointMark } from '../../src/geometry/model/types';
import { solidOf } from '../../src/reading/readSolid';

/** A cube with a free point E on CC₁, a plane, a foot and a segment that follow it, and so many more joined points. */
export function cubeWithFreePoint(others: number) {
  const cube = solidOf('cube', { a: '2' });
  const free: PointMark = { kind: 'division', from: 'C', to: 'C1', share: '0.4', id: 'E', free: true };
  const marks: Mark[] = [
    free,
    joinOf(['B', 'D', 'E']),
    joinOf(['A', 'E']),
    { kind: 'foot', from: 'A1', on: ['B', 'D', 'E'], id: 'H' },
  ];
  for (let i = 0; i < others; i++) {
    const [from, to] = cube.segments[i % cube.segments.length];
    const id = `${'MNQ'[i % 3]}${Math.floor(i / 3)}`;
    marks.push({ kind: 'division', from, to, share: `${i + 4}/37`, id }, joinOf([id, cube.segments[(i + 7) % 12][1]]));
  }
  return { model: withMarks(cube, marks), marks, free, cube };
}
