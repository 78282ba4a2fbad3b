import * as z from 'zod/mini';

import { overlay, still } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { isRigid } from '../../geometry/construction/assumptions';
import { definitionsOf, divisionPhrase, pickedPoints } from '../../geometry/model/marking';
import { modelFigure, pickedParts } from '../../geometry/model/modelFigure';
import { freeLetters, pointAt, pointOf } from '../../geometry/model/points';
import type { Model, Point, PointId } from '../../geometry/model/types';
import { cutterOf } from '../../geometry/sections/cutter';
import { Slope } from '../../geometry/sections/CuttingPlane';
import type { Corner } from '../../geometry/sections/exactPolygon';
import { patchOf } from '../../geometry/sections/handles';
import { isSameSetting, planeAt, type PlaneSetting, RANGES } from '../../geometry/sections/planeSetting';
import { sectionReport } from '../../geometry/sections/report';
import {
  type Section,
  sectionAt,
  type SectionResult,
  sectionThrough,
  settingThrough,
} from '../../geometry/sections/section';
import { withPlane, withSection } from '../../geometry/sections/sectionFigure';
import { trueShape } from '../../geometry/sections/trueShape';
import { number } from '../../notation/expr';
import { paragraph, type Phrase, phrase } from '../../notation/phrase';
import { pickingPose, picksSchema } from '../picks';
import { facingPose, readingPose } from '../poses';
import type { Presentation, ToolDefinition } from '../types';

export const PLANE_POINTS = 3;

/** A plane that leans toward the textbook's view. */
export const FIRST_SETTING: PlaneSetting = { position: 50, tilt: 30, turn: 30 };

const within = ({ min, max }: { min: number; max: number }) => z.number().check(z.gte(min), z.lte(max));

const schema = z.object({
  picks: picksSchema(PLANE_POINTS),
  /** While there is one, it sets the plane, and the picks wait. */
  setting: z.optional(z.object({ position: within(RANGES.position), tilt: within(RANGES.tilt), turn: z.number() })),
  /** Shows the section alone, in its true shape. */
  faceOn: z.optional(z.boolean()),
});

export type SectionState = z.infer<typeof schema>;

export interface SectionPresentation extends Presentation {
  /** True where the picks lie on one line. */
  collinear: boolean;
  isCut: boolean;
  /** The plane of the three picks, if they make one. */
  home: PlaneSetting | null;
  /** True where the handles have set another plane than that. */
  moved: boolean;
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

const placesOf = (model: Model, picks: readonly PointId[]) => pickedPoints(model, picks).map(({ at }) => at);

/** Null while picks are missing. */
function cut(model: Model, picks: readonly PointId[], setting?: PlaneSetting): SectionResult | null {
  if (setting) return sectionAt(model.body, setting);
  const places = placesOf(model, picks);
  return places.length === PLANE_POINTS ? sectionThrough(model.body, places) : null;
}

function inSolid(model: Model, section: Section | null, marked: Point[], setting?: PlaneSetting): FigureAnimation {
  const plain = overlay(modelFigure(model), pickedParts(marked));
  const pose = pickingPose(model);
  if (setting) {
    const cutter = cutterOf(model.body);
    return still(withPlane(plain, patchOf(cutter, plain.frame, planeAt(cutter, setting)), section), pose);
  }
  if (!section) return still(plain, pose);
  const figure = withSection(plain, section);
  return still(figure, readingPose(figure, pose));
}

export function presentSection(model: Model, { picks, setting, faceOn }: SectionState): SectionPresentation {
  const picked = pickedPoints(model, picks);
  const missing = PLANE_POINTS - picked.length;
  const home = missing > 0 ? null : settingThrough(model.body, placesOf(model, picks));
  // While the handles leave the plane on its three points, those give the exact values.
  const moved = setting && home && isSameSetting(setting, home) ? undefined : setting;
  const result = cut(model, picks, moved);
  const status = { home, moved: moved !== undefined, collinear: result?.ok === false && result.error === 'collinear' };
  if (!result?.ok) {
    const headline = result?.reason ?? phrase('section.prompt', { missing: number(missing) });
    return {
      ...status,
      isCut: false,
      animation: inSolid(model, null, picked, setting),
      report: { headline, findings: [] },
    };
  }

  const section = result.value;
  const corners = nameCorners(model, section.corners ?? []);
  const letters = corners.named.map(({ name }) => name);
  const report = sectionReport(model, section, (other) => cut(other, picks, moved), letters);
  const definitions = [...definitionsOf(model, picked), ...corners.definitions];
  if (definitions.length > 0) report.notes?.push(paragraph(definitions));
  const marked = [...picked, ...corners.named];
  if (!faceOn) return { ...status, isCut: true, animation: inSolid(model, section, marked, setting), report };
  const { normal } = new Slope(section.setting.tilt, section.setting.turn);
  const figure = trueShape(section, moved ? [] : marked, isRigid(model));
  return { ...status, isCut: true, animation: still(figure, facingPose(normal, model.pose)), report };
}

export const sectionTool: ToolDefinition<SectionState> = {
  read: (stored) => schema.parse(stored),
  // A round solid has few points to pick, so it starts with the handles.
  initial: ({ body }) => (body.kind === 'polyhedron' ? { picks: [] } : { picks: [], setting: FIRST_SETTING }),
  present: presentSection,
};
