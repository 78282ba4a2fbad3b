import * as z from 'zod/mini';

import { type Additions, withAdditions } from '../../figure/additions';
import { still } from '../../figure/compose';
import type { Figure, FigureAnimation, Pose } from '../../figure/types';
import { choiceOf } from '../../geometry/model/marking';
import { modelFigure } from '../../geometry/model/modelFigure';
import { withMarks } from '../../geometry/model/points';
import { pipsMark } from '../../geometry/nets/faceMarks';
import { foldAnimation } from '../../geometry/nets/foldAnimation';
import type { Solid } from '../../geometry/solids/registry';
import { spherePose } from '../../geometry/spheres/explainSphere';
import type { Report } from '../../notation/phrase';
import { solidOf } from '../../reading/readSolid';
import { measureTool } from '../measure';
import { pathTool } from '../path';
import { pickingPose } from '../picks';
import { sectionTool } from '../section';
import { spheresTool } from '../spheres';
import { type FlatFigure, presentStored, type ToolDefinition } from '../types';
import { viewerTool } from '../viewer';
import { viewsTool } from '../views';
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
  <State>(definition: ToolDefinition<State>) =>
  (solid: Solid, stored: unknown) =>
    presentStored(definition, stored, solid);

const SOLVERS = {
  viewer: solver(viewerTool),
  section: solver(sectionTool),
  measure: solver(measureTool),
  spheres: solver(spheresTool),
  path: solver(pathTool),
  views: solver(viewsTool),
};

/** A problem's view is chosen for its own figure, so it starts from the textbook's and not from the tool's. */
const TEXTBOOK_POSES: Partial<Record<SceneSeed['tool'], (solid: Solid) => Pose>> = {
  section: pickingPose,
  spheres: spherePose,
  path: ({ pose }) => pose,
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

const SAME_PLACE = 1e-9;

/** Drops the letters that the solution uses for other points, as it does the O of a cone with a sphere. */
const agreeingWith = (solved: Figure, figure: Figure): Figure => ({
  ...figure,
  labels: figure.labels.filter(({ id, at }) =>
    solved.labels.every((other) => other.id !== id || other.at.distanceTo(at) < SAME_PLACE),
  ),
});

/** A problem's points have their letters as their ids. */
function withPoints(solid: Solid, { points = {} }: Additions): Solid {
  const marks = Object.entries(points).flatMap(([id, text]) => {
    const choice = choiceOf(text);
    return typeof choice === 'string' ? [] : { ...choice, id };
  });
  return withMarks(solid, marks);
}

export function figuresOf(seed: SceneSeed): ProblemFigures {
  const { tool, solidType, params, toolState, given = {}, construction = {} } = seed;
  if (tool === 'nets') return netFigures(toolState);
  const solid = solidOf(solidType, params);
  const stated = withPoints(solid, given);
  const whole = withPoints(stated, construction);
  // The solution's points are lettered only where it draws them, but a section's corners take their letters.
  const { animation, report, flat } = SOLVERS[tool](tool === 'section' ? whole : stated, toolState);
  const plain = modelFigure(solid);
  const places = Object.fromEntries([...whole.points].map(([id, { at }]) => [id, at.toVector3()]));
  const withGiven = (figure: Figure) => withAdditions(figure, places, given, 'accent');

  // The measuring tool has a construction of its own, which need not be the one that the solution describes.
  const closed = withAdditions(withGiven(tool === 'measure' ? plain : animation.at(0)), places, construction, 'helper');
  const pose = {
    ...(tool === 'measure' ? solid.pose : (TEXTBOOK_POSES[tool]?.(solid) ?? animation.pose)),
    ...seed.pose,
  };
  return {
    views: flat,
    stated: still(agreeingWith(closed, withGiven(plain)), pose),
    solved: { at: (t) => (t === 0 || !animation.motion ? closed : animation.at(t)), pose, motion: animation.motion },
    findings: report.findings,
  };
}
