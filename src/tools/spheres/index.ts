import * as z from 'zod/mini';

import { still } from '../../figure/compose';
import { modelFigure } from '../../geometry/model/modelFigure';
import type { Model } from '../../geometry/model/types';
import { explainSphere, spherePose, whyNoSphere } from '../../geometry/spheres/explainSphere';
import { findSphere, SPHERE_KINDS, type SphereKind } from '../../geometry/spheres/findSphere';
import { paragraph } from '../../notation/phrase';
import type { Presentation, ToolDefinition } from '../types';

const schema = z.object({ kind: z.enum(SPHERE_KINDS) });

export type SpheresState = z.infer<typeof schema>;

export interface SpheresPresentation extends Presentation {
  /** The kinds that the solid has. */
  available: SphereKind[];
  /** The kind that is wanted, or the other while the sizes allow only that one. */
  shown: SphereKind | null;
}

export function presentSpheres(model: Model, state: SpheresState): SpheresPresentation {
  const available = SPHERE_KINDS.filter((kind) => findSphere(model.body, kind));
  const shown = available.includes(state.kind) ? state.kind : (available.at(0) ?? null);
  const reasons = SPHERE_KINDS.filter((kind) => !available.includes(kind)).map((kind) => whyNoSphere(model.body, kind));
  // One reason may stand for both kinds.
  const notes = reasons.filter(({ key }, i) => key !== reasons[i - 1]?.key);
  const sphere = shown && explainSphere(model, shown);
  const pose = spherePose(model);
  if (!sphere?.ok) {
    return {
      animation: still(modelFigure(model), pose),
      report: { headline: paragraph(notes), findings: [] },
      available,
      shown,
    };
  }
  return { animation: still(sphere.value.figure, pose), report: { ...sphere.value.report, notes }, available, shown };
}

export const spheresTool: ToolDefinition<SpheresState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ kind: 'circumscribed' }),
  present: presentSpheres,
};
