/** Where a question is worked out. */
import { prove, type Proof } from '../../geometry/measures/proof';
import type { Model } from '../../geometry/model/types';
import type { SolidType } from '../../geometry/solids/registry';
import type { Real } from '../../exact/Real';
import { plainText } from '../../notation/plainText';
import { shortForm } from '../../notation/quantity';
import type { Question } from '../../reading/problem/types';
import { readParams } from '../../reading/readSolid';
import { solutionOf } from '../../state/built';
import { carried } from '../../state/carry';
import { type Built, plainScene, type ProTool, type Scene } from '../../state/scene';

const FREE_MEASURES = ['length', 'area', 'volume'];

/** The Pro tool whose answer this is. Lengths, areas and volumes are free. */
export function gateOf(question: Question): ProTool | null {
  if (question.kind === 'section') return 'section';
  const working = question.kind === 'value' ? question.working : undefined;
  return !working || working.tool === 'viewer' || FREE_MEASURES.includes(working.kind) ? null : working.tool;
}

/** With no camera, the tool chooses a view in which its result can be read. */
const inTool = (scene: Scene, tool: ProTool, toolState: object): Scene => ({
  ...carried(scene, tool)!,
  camera: null,
  toolState,
});

function roundSizes({ body }: Model): [SolidType, Record<string, Real>] | null {
  if (body.kind === 'sphere') return ['sphere', { r: body.radius }];
  if (body.kind !== 'revolved') return null;
  const { baseRadius, topRadius, height: h } = body;
  if (topRadius.isZero()) return ['cone', { r: baseRadius, h }];
  return topRadius.equals(baseRadius)
    ? ['cylinder', { r: baseRadius, h }]
    : ['coneFrustum', { R: baseRadius, r: topRadius, h }];
}

/** A round solid in the viewer, whose formula card has the working. Null unless its sizes are fixed and can be typed. */
function withFormulaCard(built: Built): Scene | null {
  const { model, isRigid } = solutionOf(built);
  const [type, sizes] = (isRigid && roundSizes(model)) || [];
  if (!type || !sizes || Object.values(sizes).some((size) => !size.exact)) return null;
  const params = Object.fromEntries(Object.entries(sizes).map(([key, size]) => [key, plainText(shortForm(size))]));
  return readParams(type, params).ok ? plainScene(type, params, 'viewer', null) : null;
}

/** The scene in which a question's value is worked out, if there is one. `scene` has the figure of its part. */
export function workingOf(scene: Scene & { built: Built }, question: Question): Scene | null {
  if (question.kind === 'section') return inTool(scene, 'section', { picks: question.picks });
  if (question.kind !== 'value' || !question.working) return null;
  const { tool, ...state } = question.working;
  return tool === 'viewer' ? withFormulaCard(scene.built) : inTool(scene, tool, state);
}

/** The vectors that show each ⊥ and ∥ of a claim. */
export function proofsOf(model: Model, question: Question): Proof[] {
  return (question.kind === 'claim' ? question.claims : []).flatMap((claim) => {
    if (claim.kind !== 'perpendicular' && claim.kind !== 'parallel') return [];
    const proof = prove(model, { position: claim.kind, first: claim.of[0], second: claim.of[1] });
    return proof.ok ? proof.value : [];
  });
}

export const withAxes = (scene: Scene, { kind, picks }: Proof): Scene =>
  inTool(scene, 'measure', { kind, picks, method: 'coordinates' });
