import * as z from 'zod/mini';
import { still } from '../../../figure/compose';
import type { Solid } from '../../../geometry/solids/registry';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import { sphereFigure, spherePose } from '../../../geometry/spheres/sphereFigure';
import { sphereOf, sphereReport } from '../../../geometry/spheres/sphereOf';
import { SPHERE_KINDS, type SphereKind } from '../../../geometry/spheres/types';
import type { Presentation, ToolModel } from '../types';

const schema = z.object({ kind: z.enum(SPHERE_KINDS) });

export type SpheresState = z.infer<typeof schema>;

export interface SpheresPresentation extends Presentation {
  /** The kinds that the solid has. */
  available: SphereKind[];
  /** The kind that is wanted, or the other while the sizes allow only that one. */
  shown: SphereKind | null;
}

export function presentSpheres(solid: Solid, state: SpheresState): SpheresPresentation {
  const outcomes = SPHERE_KINDS.map((kind) => ({ kind, ...sphereOf(solid, kind) }));
  const spheres = outcomes.filter((outcome) => 'radius' in outcome);
  const reason = outcomes.find((outcome) => 'reason' in outcome)?.reason;
  const sphere = spheres.find(({ kind }) => kind === state.kind) ?? spheres.at(0);
  return {
    animation: still(sphere ? sphereFigure(solid, sphere, sphere.kind) : solidFigure(solid), spherePose(solid)),
    report: sphere
      ? { ...sphereReport(sphere, sphere.kind), notes: reason && [reason] }
      : { headline: reason, findings: [] },
    available: spheres.map(({ kind }) => kind),
    shown: sphere?.kind ?? null,
  };
}

export const spheresModel: ToolModel<SpheresState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ kind: 'circumscribed' }),
  present: presentSpheres,
};
