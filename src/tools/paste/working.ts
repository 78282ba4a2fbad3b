/** Where a question is worked out. */
import { prove, type Proof } from '../../geometry/measures/proof';
import type { Model } from '../../geometry/model/types';
import type { Asked, Working } from '../../reading/problem/types';
import { solutionOf } from '../../state/built';
import { carried } from '../../state/carry';
import { bodyOf } from '../../state/figureName';
import type { Built, ProTool, Scene } from '../../state/scene';
import { withFormulaCard } from './formulaCard';
import type { PartScene } from './partScene';

const FREE_MEASURES = ['length', 'area', 'volume'];

/** The Pro tool whose answer this is. Lengths, areas and volumes are free. */
export function gateOf(question: Asked): ProTool | null {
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

/** The measuring tool has no working for an edge's length, and should spend no trial on it. */
function isAlongEdge(built: Built, working: Working): boolean {
  if (working.tool !== 'measure' || working.kind !== 'length') return false;
  const { body } = solutionOf(built).model;
  return body.kind === 'polyhedron' && body.edgeBetween(working.picks[0], working.picks[1]) !== undefined;
}

/** The scene in which a question's value is worked out, if there is one. */
export function workingScene(scene: PartScene, question: Asked): Scene | null {
  if (question.kind === 'section') return inTool(scene, 'section', { picks: question.picks });
  if (question.kind !== 'value' || !question.working) return null;
  if (isAlongEdge(scene.built, question.working)) return null;
  const { tool, ...state } = question.working;
  if (tool !== 'viewer') return inTool(scene, tool, state);
  const [{ term }, body] = [question, bodyOf(scene.built.conditions)];
  const measure = typeof term === 'object' && term.kind === 'measure' ? term.name : undefined;
  const picks = measure === 'volume' && body?.kind === 'pyramid' ? [body.apex, ...body.base] : [];
  return (
    withFormulaCard(scene.built, scene.names, measure) ??
    (picks.length === 4 ? inTool(scene, 'measure', { kind: 'volume', picks }) : null)
  );
}

/** The vectors that show each ⊥ and ∥ of a claim. */
export function proofsOf(model: Model, question: Asked): Proof[] {
  return (question.kind === 'claim' ? question.claims : []).flatMap((claim) => {
    if (claim.kind !== 'perpendicular' && claim.kind !== 'parallel') return [];
    const proof = prove(model, { position: claim.kind, first: claim.of[0], second: claim.of[1] });
    return proof.ok ? proof.value : [];
  });
}

export const withAxes = (scene: Scene, { kind, picks }: Proof): Scene =>
  inTool(scene, 'measure', { kind, picks, method: 'coordinates' });
