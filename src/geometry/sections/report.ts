import type { Degrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { type Expr, points } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { type Finding, type Phrase, phrase, type Report } from '../../notation/phrase';
import { inDegrees, resultOf } from '../../notation/quantity';
import type { Body } from '../model/types';
import { cutterOf } from './cutter';
import type { Control, PlaneSetting } from './planeSetting';
import type { Section, SectionResult } from './section';
import { type SectionShape, TOLERANCE } from './types';

const SLOPE_RULES: Partial<Record<SectionShape, Phrase['values']>> = {
  ellipse: { rule: math`α < β` },
  partOfEllipse: { rule: math`α < β` },
  parabola: { rule: math`α = β` },
  hyperbola: { rule: math`α > β` },
};

const CLIPPED: readonly SectionShape[] = ['partOfEllipse', 'parabola', 'hyperbola'];

/** What the figure and the panel call each control. */
export const CONTROL_LETTERS = { position: math`t`, tilt: math`α`, turn: math`φ` };

function degrees(value: Degrees): Expr {
  const whole = Math.abs(value - Math.round(value)) < TOLERANCE;
  return resultOf(inDegrees(whole ? Real.of(Math.round(value)) : Real.approximate(value)));
}

/** A control's letter and value: α = 30°. The position is written as a share of the way through the solid. */
export function readingOf(setting: PlaneSetting, control: Control): Expr {
  const value = setting[control];
  if (control !== 'position') return math`${CONTROL_LETTERS[control]} ${degrees(value)}`;
  const share = `${Number.isInteger(value) ? '=' : '≈'} ${(value / 100).toFixed(2).replace('-', '−')}`;
  return math`${CONTROL_LETTERS.position} ${readMath(share)}`;
}

/** Why a section of a tapering body is the conic that it is. */
function conicNotes(body: Body, { shape, setting }: Section): Phrase[] {
  const rule = SLOPE_RULES[shape];
  const { criticalTilt } = cutterOf(body);
  if (!rule || criticalTilt === undefined) return [];
  const generatrix = math`β ${degrees(criticalTilt)}`;
  return [phrase('section.coneRule', { ...rule, plane: readingOf(setting, 'tilt'), generatrix })];
}

/** `corners` are the letters of a polygon's corners, where it has them. */
export function sectionReport(body: Body, result: SectionResult, corners: string[] = []): Report {
  if (!result.ok) return { headline: result.reason, findings: [] };
  const section = result.value;
  const { area, perimeter, remark } = section;
  const shape = phrase(`section.shapes.${section.shape}`);
  const findings: Finding[] = [{ id: 'area', name: phrase('section.area'), quantity: { value: area } }];
  if (perimeter) findings.push({ id: 'perimeter', name: phrase('section.perimeter'), quantity: { value: perimeter } });
  return {
    headline:
      corners.length > 0
        ? phrase('section.lettered', { corners: points(...corners), shape })
        : phrase('section.unlettered', { shape }),
    findings,
    notes: [
      ...(remark ? [phrase(`section.remarks.${remark}`)] : []),
      ...conicNotes(body, section),
      ...(CLIPPED.includes(section.shape) ? [phrase('section.clipped')] : []),
    ],
  };
}
