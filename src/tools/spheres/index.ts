import * as z from 'zod/mini';

import { overlay, still } from '../../figure/compose';
import { pickedPoints } from '../../geometry/model/marking';
import { modelFigure, pickedParts } from '../../geometry/model/modelFigure';
import type { Model } from '../../geometry/model/types';
import { names } from '../../geometry/construction/wording';
import { explainSphere, spherePose } from '../../geometry/spheres/explainSphere';
import { SPHERE_KINDS, type SphereKind } from '../../geometry/spheres/findSphere';
import { SPHERE_POINTS, sphereOf } from '../../geometry/spheres/sphereOf';
import { number } from '../../notation/expr';
import { paragraph, type Phrase, phrase } from '../../notation/phrase';
import { pickingPose, picksSchema } from '../picks';
import { readingPose } from '../poses';
import type { Presentation, ToolDefinition } from '../types';

const schema = z.object({
  kind: z.enum(SPHERE_KINDS),
  /** Where it is there, the spheres are those of the tetrahedron on these points, and not the solid's. */
  picks: z.optional(picksSchema(SPHERE_POINTS)),
});

export type SpheresState = z.infer<typeof schema>;

export interface SpheresPresentation extends Presentation {
  /** The kinds that the solid has. */
  available: SphereKind[];
  /** The kind that is wanted, or the other while the sizes allow only that one. */
  shown: SphereKind | null;
  /** True where the four picks lie in one plane. */
  refused: boolean;
}

export function presentSpheres(model: Model, { kind, picks }: SpheresState): SpheresPresentation {
  const picked = pickedPoints(model, picks ?? []);
  const pose = spherePose(picks ? { ...model, pose: pickingPose(model) } : model);
  const without = (headline: Phrase, refused = false): SpheresPresentation => ({
    animation: still(
      overlay(modelFigure(model), pickedParts(picked)),
      picks ? { ...pose, elevation: model.pose.elevation } : pose,
    ),
    report: { headline, findings: [] },
    available: [],
    shown: null,
    refused,
  });
  const missing = picks ? SPHERE_POINTS - picked.length : 0;
  if (missing > 0) return without(phrase('spheres.prompt', { missing: number(missing) }));

  const results = SPHERE_KINDS.map((each) => sphereOf(model, each, picks));
  const spheres = results.flatMap((result) => (result.ok ? result.value : []));
  const failures = results.flatMap((result) => (result.ok ? [] : result));
  // One reason may stand for both kinds.
  const notes = failures.map(({ reason }) => reason).filter(({ key }, i, all) => key !== all[i - 1]?.key);
  const sphere = spheres.find((each) => each.kind === kind) ?? spheres.at(0);
  if (!sphere) return without(paragraph(notes), failures[0].error === 'coplanar');
  const { figure, report } = explainSphere(model, sphere);
  const own = phrase(`spheres.${sphere.kind}`);
  return {
    animation: still(figure, readingPose(figure, pose)),
    report: {
      ...report,
      headline: picks ? phrase('spheres.ofPoints', { solid: names(...picked), kind: own }) : own,
      notes,
    },
    available: spheres.map((each) => each.kind),
    shown: sphere.kind,
    refused: false,
  };
}

export const spheresTool: ToolDefinition<SpheresState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ kind: 'circumscribed' }),
  present: presentSpheres,
};
