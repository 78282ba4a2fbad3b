import * as z from 'zod/mini';

import { homeCamera } from '../../drawing/camera';
import { toDegrees } from '../../exact/angles';
import type { Pose } from '../../figure/types';
import { choiceOf, choosePoints, idFor, type Marking, NO_MARKING } from '../../geometry/model/marking';
import type { Mark } from '../../geometry/model/types';
import { type Solid, SOLID_TYPES, SOLIDS } from '../../geometry/solids/registry';
import { solidOf } from '../../reading/readSolid';
import { visibleText } from '../../reading/typedText';

/** In format 1 each tool defined and lettered its own points. */
const scene = z.looseObject({
  solidType: z.enum(SOLID_TYPES),
  params: z.record(z.string(), z.string()),
  camera: z.unknown(),
  tool: z.string(),
  toolState: z.unknown(),
});
const classroom = z.looseObject({ from: z.string(), state: z.unknown() });
const picking = z.looseObject({ picks: z.array(z.string()) });
const end = z.union([z.string(), z.object({ angleDeg: z.number(), t: z.string() })]);
const path = z.object({ from: end, to: end });
const problem = z.object({ problemId: z.number() });

const BOX_POSE: Pose = { azimuth: -68, elevation: 19 };
/** By id, the problems whose own view has changed since. */
const PROBLEM_POSES: Partial<Record<number, Pose>> = { 7: BOX_POSE, 18: { ...BOX_POSE, azimuth: -80 } };
/** The problems up to this id show a cube's net. */
const LAST_NET_PROBLEM = 3;

/** These tools now choose a view for each result. In 1.0 it depended on the solid alone. */
const TOOL_POSES: Partial<Record<string, (solid: Solid) => Pose>> = {
  section: ({ pose }) => pose,
  path: ({ pose }) => pose,
  measure: ({ pose, body }) => (body.kind === 'polyhedron' ? pose : { ...pose, azimuth: pose.azimuth - 22 }),
  spheres({ pose, kind, sizes }) {
    const slope = kind === SOLIDS.cone ? toDegrees(Math.atan2(sizes.h.toNumber(), sizes.r.toNumber())) : 90;
    return { azimuth: pose.azimuth, elevation: Math.min(pose.elevation, slope / 2) };
  },
};

/** A size as 1.0 read it: padding counted for nothing, and square brackets were round ones, even after \sqrt. */
const sizeAsRead = (text: string): string => visibleText(text).replaceAll('[', '(').replaceAll(']', ')');

/** The view in which 1.0 opened a scene, where that has changed. Pen strokes were drawn on it. */
function formerPose(solid: Solid, tool: string, state: unknown): Pose | null {
  const problemId = tool === 'problems' ? problem.safeParse(state).data?.problemId : undefined;
  const ofProblem = problemId && PROBLEM_POSES[problemId];
  if (ofProblem) return ofProblem;
  const isNet = tool === 'nets' || (problemId !== undefined && problemId <= LAST_NET_PROBLEM);
  if (solid.kind === SOLIDS.cube && !isNet) return BOX_POSE;
  return TOOL_POSES[tool]?.(solid) ?? null;
}

/** The ends of a path on a round side were always lettered M and N. */
function withPathEnds({ from, to }: z.infer<typeof path>): Marking & { state: unknown } {
  const marks = [from, to].flatMap((each): Mark[] => {
    if (typeof each === 'string') return [];
    const definition = { kind: 'side', angleDeg: each.angleDeg, share: each.t } as const;
    return [{ ...definition, id: idFor(definition), picked: true }];
  });
  const picks = marks.length > 0 ? marks.map(({ id }) => id) : [from, to];
  return { marks, names: Object.fromEntries(marks.map(({ id }, i) => [id, 'MN'[i]])), state: { picks } };
}

/** A damaged state is left as it is, so that the scene is still listed, and its tool refuses it. */
function withPoints(solid: Solid, tool: string, state: unknown): Marking & { state: unknown } {
  const ends = tool === 'path' && path.safeParse(state).data;
  if (ends) return withPathEnds(ends);
  const picked = picking.safeParse(state).data;
  const chosen = picked && choosePoints(solid, NO_MARKING, picked.picks.map(choiceOf));
  if (!chosen) return { ...NO_MARKING, state };
  const { placement: setting, ...rest } = picked;
  return { ...chosen.marking, state: { ...rest, picks: chosen.ids, ...(setting !== undefined && { setting }) } };
}

/** Moves a scene's points from its tool's state into the scene, with the letters and the view that they had. */
export function fromFormat1(data: unknown): unknown {
  const stored = scene.parse(data);
  const params = Object.fromEntries(Object.entries(stored.params).map(([key, text]) => [key, sizeAsRead(text)]));
  const solid = solidOf(stored.solidType, params);
  const presented = stored.tool === 'classroom' ? classroom.safeParse(stored.toolState).data : undefined;
  const { from: tool, state: before } = presented ?? { from: stored.tool, state: stored.toolState };
  const { state, ...marking } = withPoints(solid, tool, before);
  const pose = formerPose(solid, tool, before);
  const camera = stored.camera === null && pose ? homeCamera(pose) : stored.camera;
  return { ...stored, ...marking, params, camera, toolState: presented ? { ...presented, state } : state };
}
