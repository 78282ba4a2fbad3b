import * as z from 'zod/mini';
import { withAdditions, withNewPoints } from '../../../figure/additions';
import { still } from '../../../figure/compose';
import type { Figure, FigureAnimation } from '../../../figure/types';
import { pipsMark } from '../../../geometry/nets/faceMarks';
import { foldAnimation } from '../../../geometry/nets/foldAnimation';
import { solidOf } from '../../../geometry/solids/params';
import type { Solid } from '../../../geometry/solids/registry';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import type { Report } from '../../../notation/phrase';
import { measureModel } from '../measure';
import { pathModel } from '../path';
import { sectionModel } from '../section';
import { spheresModel } from '../spheres';
import { presentStored, type FlatFigure, type ToolModel } from '../types';
import { viewerModel } from '../viewer';
import { viewsModel } from '../views';
import type { SceneSeed } from './catalogue';

export interface ProblemFigures {
  /** The three views, where the statement speaks of them. */
  views?: FlatFigure;
  /** What the statement describes, which gives nothing away. */
  stated: FigureAnimation;
  /** The scene in 3D, with the solution's construction. */
  solved: FigureAnimation;
  findings: Report['findings'];
}

const solver =
  <State>(model: ToolModel<State>) =>
  (solid: Solid, stored: unknown) =>
    presentStored(model, stored, solid);

const SOLVERS = {
  viewer: solver(viewerModel),
  section: solver(sectionModel),
  measure: solver(measureModel),
  spheres: solver(spheresModel),
  path: solver(pathModel),
  views: solver(viewsModel),
};

const corners = z.optional(z.record(z.string(), z.tuple([z.int(), z.int(), z.int()])));

const netSeed = z.object({
  cells: z.array(z.tuple([z.int(), z.int()])),
  pips: z.optional(z.array(z.int())),
  corners,
  /** Corners that only the solution names. */
  foundCorners: corners,
});

function netFigures(seed: unknown): ProblemFigures {
  const { cells, pips, corners: given, foundCorners } = netSeed.parse(seed);
  const marks = pips?.map(pipsMark);
  return {
    stated: foldAnimation(cells, { plain: true, marks, corners: given }),
    solved: foldAnimation(cells, { plain: !marks, marks, corners: { ...given, ...foundCorners } }),
    findings: [],
  };
}

/** Drops the letters that the solution uses for other points, as it does the O of a cone with a sphere. */
const agreeingWith = (solved: Figure, figure: Figure): Figure => ({
  ...figure,
  labels: figure.labels.filter(({ id, at }) =>
    solved.labels.every((other) => other.id !== id || other.at.distanceTo(at) < 1e-9),
  ),
});

export function figuresOf(seed: SceneSeed): ProblemFigures {
  const { tool, solidType, params, toolState, given = {}, construction = {} } = seed;
  if (tool === 'nets') return netFigures(toolState);
  const solid = solidOf(solidType, params);
  const { animation, report, flat } = SOLVERS[tool](solid, toolState);
  const plain = solidFigure(solid);
  const own = Object.fromEntries(Object.entries(solid.points).map(([name, at]) => [name, at.toVector3()]));
  const places = withNewPoints(withNewPoints(own, given), construction);
  const withGiven = (figure: Figure) => withAdditions(figure, places, given, 'accent');

  // The measuring tool has a construction of its own, which need not be the one that the solution describes.
  const closed = withAdditions(withGiven(tool === 'measure' ? plain : animation.at(0)), places, construction, 'helper');
  const pose = {
    ...(tool === 'measure' ? solid.kind.pose : animation.pose),
    ...seed.pose,
  };
  return {
    views: flat,
    stated: still(agreeingWith(closed, withGiven(plain)), pose),
    solved: { at: (t) => (t === 0 || !animation.motion ? closed : animation.at(t)), pose, motion: animation.motion },
    findings: report.findings,
  };
}
