/** The values of a figure that its conditions fix. */
import type { Real } from '../../exact/Real';
import { asPhrase } from '../../geometry/conditions/termWording';
import type { Solution } from '../../geometry/conditions/Solution';
import { lengthOf } from '../../geometry/conditions/terms';
import { lacksOnlySize } from '../../geometry/model/freedom';
import { lettersOf } from '../../geometry/model/points';
import type { Model, Segment } from '../../geometry/model/types';
import { type Finding, type Phrase, phrase } from '../../notation/phrase';
import { equalities } from '../../notation/quantity';
import { type BuiltSolid, solutionOf } from '../../state/built';

const MEASURES = ['volume', 'surfaceArea', 'lateralArea', 'baseArea', 'height'] as const;
const ROUND_MEASURES = [...MEASURES, 'radius', 'topRadius', 'slantHeight'] as const;

/** Equal edges share a row, as in AB = BC = 2. */
function edgeLengths(solution: Solution, model: Model): Finding[] {
  const rows: { edges: Segment[]; value: Real }[] = [];
  for (const { ends } of model.body.kind === 'polyhedron' ? model.body.edges : []) {
    const length = solution.valueOf(lengthOf(...ends));
    if (!length.ok) continue;
    const same = rows.find(({ value }) => value.equals(length.value));
    if (same) same.edges.push(ends);
    else rows.push({ edges: [ends], value: length.value });
  }
  return rows.map(({ edges, value }) => ({
    id: `edge-${edges[0].join('')}`,
    name: asPhrase(equalities(...edges.map((ends) => lettersOf(model, ...ends)))),
    quantity: { value },
  }));
}

/** The fixed values, and why the others are missing. */
export function cardOf(model: BuiltSolid): { findings: Finding[]; notes: Phrase[] } {
  const solution = solutionOf(model.built);
  const freedom = model.freedom!;
  const measures = (model.body.kind === 'polyhedron' ? MEASURES : ROUND_MEASURES).flatMap((name) => {
    const found = solution.valueOf({ kind: 'measure', name });
    return found.ok && !found.value.isZero()
      ? {
          id: name,
          name: phrase(name === 'slantHeight' ? 'conditions.roundMeasures.slantHeight' : `conditions.measures.${name}`),
          quantity: { value: found.value },
        }
      : [];
  });
  return {
    findings: [...measures, ...edgeLengths(solution, model)],
    notes: [
      ...(solution.isRigid ? [] : [freedom.missing]),
      ...(freedom.assumed && !lacksOnlySize(freedom) ? [phrase('builder.noLength')] : []),
      ...(freedom.isBodyGuessed ? [phrase('builder.guessed')] : []),
    ],
  };
}
