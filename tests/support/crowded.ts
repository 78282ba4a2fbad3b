import { overlay, still } from '../../src/figure/compose';
import { nameLabel, segment } from '../../src/figure/parts';
import type { FigureAnimation } from '../../src/figure/types';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import { solidOf } from '../../src/reading/readSolid';

const LETTERS = [...'EFGHIJKLMNPQRSTU'].flatMap((letter) => [letter, `${letter}1`]);
const SHARES = [1 / 2, 1 / 5, 4 / 5];

/** A cube with points on its edges and lines between them, to the given totals: at most 40 points. */
export function crowdedCube(pointCount: number, lineCount: number): FigureAnimation {
  const solid = solidOf('cube', { a: '2' });
  const cube = modelFigure(solid);
  const edges = cube.lines;
  const labels = LETTERS.slice(0, pointCount - cube.labels.length).map((letter, i) => {
    const [from, to] = edges[i % edges.length].points;
    return nameLabel(letter, from.clone().lerp(to, SHARES[Math.floor(i / edges.length)]), 'helper');
  });
  const all = [...labels, ...cube.labels];
  const lines = Array.from({ length: lineCount - edges.length }, (_, i) =>
    segment(labels[i % labels.length].at, all[(7 * i + 5) % all.length].at, 'helper'),
  );
  const dots = labels.map(({ at, tone }) => ({ at, tone }));
  return still({ ...overlay(cube, { labels, dots }), lines: [...edges, ...lines] }, solid.pose);
}
