import type { Vector3 } from 'three';

import type { Real } from '../../exact/Real';
import type { Figure, FigureAnimation, Parts } from '../../figure/types';
import type { Phrase } from '../../notation/phrase';
import { labelOf } from '../model/modelFigure';
import type { Point } from '../model/types';

export type Ends<End> = { from: End; to: End };

export interface PathFigures {
  animation: FigureAnimation;
  /** Where a place of the closed surface lies once that is flat: nowhere, once or several times. */
  onNet(at: Vector3): Vector3[];
}

/** One of the unfoldings that are set side by side. */
export interface ComparedRoute {
  name: Phrase;
  /** Of its length. */
  square: Real;
  shortest: boolean;
  /** Flat, and facing +z. */
  figure(): Figure;
}

export interface ShortestPath {
  length: Real;
  steps: Phrase[];
  figures(): PathFigures;
  compared?: ComparedRoute[];
}

const END_DOT_SIZE = 1.5;

/** Returns the dots and letters of a path's ends, for wherever they are. The letters are typeset only once. */
export function endMarks(ends: readonly Point[]): (places: readonly Vector3[]) => Pick<Parts, 'dots' | 'labels'> {
  const labels = ends.map((end) => labelOf(end, 'accent'));
  return (places) => ({
    dots: places.map((at) => ({ at, tone: 'accent', size: END_DOT_SIZE })),
    labels: places.map((at, i) => ({ ...labels[i], at })),
  });
}
