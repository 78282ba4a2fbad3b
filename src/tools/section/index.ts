import * as z from 'zod/mini';

import { overlay, still } from '../../figure/compose';
import { definitionsOf, divisionPhrase, pickedPoints } from '../../geometry/model/marking';
import { modelFigure, pickedParts } from '../../geometry/model/modelFigure';
import { freeLetters, pointAt, pointOf } from '../../geometry/model/points';
import type { Model, Point, PointId } from '../../geometry/model/types';
import { cutterOf } from '../../geometry/sections/cutter';
import type { Corner } from '../../geometry/sections/exactPolygon';
import { patchOf } from '../../geometry/sections/handles';
import { planeAt, type PlaneSetting, RANGES } from '../../geometry/sections/planeSetting';
import { sectionReport } from '../../geometry/sections/report';
import { sectionAt, sectionThrough } from '../../geometry/sections/section';
import { withPlane, withSection } from '../../geometry/sections/sectionFigure';
import { number } from '../../notation/expr';
import { paragraph, type Phrase, phrase } from '../../notation/phrase';
import { pickingPose, picksSchema } from '../picks';
import type { Presentation, ToolDefinition } from '../types';

export const PLANE_POINTS = 3;

/** A plane that leans toward the textbook's view. */
export const FIRST_SETTING: PlaneSetting = { position: 50, tilt: 30, turn: 30 };

const within = ({ min, max }: { min: number; max: number }) => z.number().check(z.gte(min), z.lte(max));

const schema = z.object({
  picks: picksSchema(PLANE_POINTS),
  /** While there is one, it sets the plane, and the picks wait. */
  setting: z.optional(z.object({ position: within(RANGES.position), tilt: within(RANGES.tilt), turn: z.number() })),
});

export type SectionState = z.infer<typeof schema>;

export interface SectionPresentation extends Presentation {
  /** True where the picks lie on one line. */
  collinear: boolean;
}

function presentSet(model: Model, setting: PlaneSetting): SectionPresentation {
  const plain = modelFigure(model);
  const cutter = cutterOf(model.body);
  const section = sectionAt(model.body, setting);
  const patch = patchOf(cutter, plain.frame, planeAt(cutter, setting));
  const figure = withPlane(plain, patch, section.ok ? section.value : null);
  return { animation: still(figure, pickingPose(model)), report: sectionReport(model.body, section), collinear: false };
}

/** A section's corners with their letters, and what each new one is. */
function nameCorners(model: Model, corners: readonly Corner[]): { named: Point[]; definitions: Phrase[] } {
  const free = freeLetters(model);
  const definitions: Phrase[] = [];
  const named = corners.map(({ at, divides }) => {
    const known = pointAt(model, at);
    if (known || !divides) return known!;
    const point = { name: free.shift()!, at };
    const [from, to] = divides.edge.map((id) => pointOf(model, id));
    definitions.push(divisionPhrase(point, from, to, divides.share));
    return point;
  });
  return { named, definitions };
}

function presentPicked(model: Model, picks: readonly PointId[]): SectionPresentation {
  const picked = pickedPoints(model, picks);
  const missing = PLANE_POINTS - picked.length;
  const result =
    missing > 0
      ? null
      : sectionThrough(
          model.body,
          picked.map(({ at }) => at),
        );
  const section = result?.ok ? result.value : null;
  const corners = nameCorners(model, section?.corners ?? []);
  const report = result
    ? sectionReport(
        model.body,
        result,
        corners.named.map(({ name }) => name),
      )
    : { headline: phrase('section.prompt', { missing: number(missing) }), findings: [] };
  const definitions = [...definitionsOf(model, picked), ...corners.definitions];
  const figure = overlay(modelFigure(model), pickedParts([...picked, ...corners.named]));
  return {
    animation: still(section ? withSection(figure, section) : figure, pickingPose(model)),
    report: {
      ...report,
      notes: [...(report.notes ?? []), ...(definitions.length > 0 ? [paragraph(definitions)] : [])],
    },
    collinear: result?.ok === false && result.error === 'collinear',
  };
}

export const presentSection = (model: Model, { picks, setting }: SectionState): SectionPresentation =>
  setting ? presentSet(model, setting) : presentPicked(model, picks);

export const sectionTool: ToolDefinition<SectionState> = {
  read: (stored) => schema.parse(stored),
  // A round solid has few points to pick, so it starts with the handles.
  initial: ({ body }) => (body.kind === 'polyhedron' ? { picks: [] } : { picks: [], setting: FIRST_SETTING }),
  present: presentSection,
};
