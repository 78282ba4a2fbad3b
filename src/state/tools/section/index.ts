import * as z from 'zod/mini';
import { overlay, still } from '../../../figure/compose';
import { definitionsOf, namePoints, pointParts } from '../../../geometry/points';
import { cutterOf } from '../../../geometry/sections/cutter';
import { patchOf } from '../../../geometry/sections/handles';
import { planeAt, RANGES, type PlaneSetting } from '../../../geometry/sections/planeSetting';
import { sectionReport } from '../../../geometry/sections/report';
import { sectionAt, sectionThrough } from '../../../geometry/sections/section';
import { withPlane, withSection } from '../../../geometry/sections/sectionFigure';
import type { Solid } from '../../../geometry/solids/registry';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import { number } from '../../../notation/expr';
import { paragraph, phrase } from '../../../notation/phrase';
import { pickingPose, pointLetters, requirePoints } from '../picks';
import type { Presentation, ToolModel } from '../types';

export const PLANE_POINTS = 3;

/** A plane that leans toward the textbook's view. */
export const FIRST_SETTING: PlaneSetting = { position: 50, tilt: 30, turn: 30 };

const within = ({ min, max }: { min: number; max: number }) => z.number().check(z.gte(min), z.lte(max));

const schema = z.object({
  picks: z.array(z.string()).check(z.maxLength(PLANE_POINTS)),
  letters: pointLetters,
  /** While there is one, it sets the plane, and the picks wait. */
  placement: z.optional(z.object({ position: within(RANGES.position), tilt: within(RANGES.tilt), turn: z.number() })),
});

export type SectionState = z.infer<typeof schema>;

export interface SectionPresentation extends Presentation {
  /** True where the picks lie on one line. */
  collinear: boolean;
}

function presentPlaced(solid: Solid, placement: PlaneSetting): SectionPresentation {
  const plain = solidFigure(solid);
  const cutter = cutterOf(solid.shape);
  const section = sectionAt(solid, placement);
  const patch = patchOf(cutter, plain.frame, planeAt(cutter, placement));
  const figure = withPlane(plain, patch, typeof section === 'string' ? null : section);
  return { animation: still(figure, pickingPose(solid)), report: sectionReport(solid, section), collinear: false };
}

function presentPicked(solid: Solid, { picks, letters = {} }: SectionState): SectionPresentation {
  const missing = PLANE_POINTS - picks.length;
  const outcome = missing > 0 ? null : sectionThrough(solid, picks);
  const section = typeof outcome === 'string' ? null : outcome;
  const corners = section?.corners ?? [];
  const named = namePoints(solid, [...picks, ...corners], letters);
  const cornerNames = named.slice(picks.length).map(({ name }) => name);
  const report = outcome
    ? sectionReport(solid, outcome, cornerNames)
    : { headline: phrase('section.prompt', { missing: number(missing) }), findings: [] };
  const definitions = definitionsOf(named);
  const figure = overlay(solidFigure(solid), pointParts(solid, named));
  return {
    animation: still(section ? withSection(figure, section) : figure, pickingPose(solid)),
    report: {
      ...report,
      notes: [...(report.notes ?? []), ...(definitions.length > 0 ? [paragraph(definitions)] : [])],
    },
    collinear: outcome === 'collinear',
  };
}

export const presentSection = (solid: Solid, state: SectionState): SectionPresentation =>
  state.placement ? presentPlaced(solid, state.placement) : presentPicked(solid, state);

export const sectionModel: ToolModel<SectionState> = {
  read(stored, solid) {
    const state = schema.parse(stored);
    requirePoints(solid, state);
    return state;
  },
  // A round solid has few points to pick, so it starts with the handles.
  initial: ({ shape }) => (shape.kind === 'polyhedron' ? { picks: [] } : { picks: [], placement: FIRST_SETTING }),
  present: presentSection,
};
