import { Exact } from '../../exact/Exact';
import { points, type Expr } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { phrase, type Finding, type Phrase, type Report } from '../../notation/phrase';
import { approximately, exactly, inDegrees, resultOf } from '../../notation/quantity';
import type { Solid } from '../solids/registry';
import { cutterOf } from './cutter';
import type { Control, PlaneSetting } from './planeSetting';
import type { Refusal, Section } from './section';
import { TOLERANCE, type SectionShape } from './types';

const SLOPE_RULES: Partial<Record<SectionShape, Phrase['values']>> = {
  ellipse: { rule: math`α < β` },
  partOfEllipse: { rule: math`α < β` },
  parabola: { rule: math`α = β` },
  hyperbola: { rule: math`α > β` },
};

const CLIPPED: readonly SectionShape[] = ['partOfEllipse', 'parabola', 'hyperbola'];

/** What the figure and the panel call each control. */
export const CONTROL_LETTERS = { position: math`t`, tilt: math`α`, turn: math`φ` };

function degrees(value: number): Expr {
  const whole = Math.abs(value - Math.round(value)) < TOLERANCE;
  return resultOf(inDegrees(whole ? exactly(Exact.of(Math.round(value))) : approximately(value)));
}

/** A control's letter and value: α = 30°. The position is written as a share of the way through the solid. */
export function readingOf(placement: PlaneSetting, control: Control): Expr {
  const value = placement[control];
  if (control !== 'position') return math`${CONTROL_LETTERS[control]} ${degrees(value)}`;
  const share = `${Number.isInteger(value) ? '=' : '≈'} ${(value / 100).toFixed(2).replace('-', '−')}`;
  return math`${CONTROL_LETTERS.position} ${readMath(share)}`;
}

/** Why a cone's section is the conic that it is. */
function coneNotes(solid: Solid, { shape, placement }: Section): Phrase[] {
  const rule = SLOPE_RULES[shape];
  if (solid.shape.kind !== 'cone' || !rule) return [];
  const plane = readingOf(placement, 'tilt');
  const generatrix = math`β ${degrees(cutterOf(solid.shape).criticalTilt!)}`;
  return [phrase('section.coneRule', { ...rule, plane, generatrix })];
}

/** `corners` are the letters of a polygon's corners, where it has them. */
export function sectionReport(solid: Solid, section: Section | Refusal, corners: string[] = []): Report {
  if (typeof section === 'string') return { headline: phrase(`section.${section}`), findings: [] };
  const { area, perimeter, remark } = section;
  const shape = phrase(`section.shapes.${section.shape}`);
  const findings: Finding[] = [{ id: 'area', name: phrase('section.area'), quantity: area }];
  if (perimeter) findings.push({ id: 'perimeter', name: phrase('section.perimeter'), quantity: perimeter });
  return {
    headline:
      corners.length > 0
        ? phrase('section.lettered', { corners: points(...corners), shape })
        : phrase('section.unlettered', { shape }),
    findings,
    notes: [
      ...(remark ? [phrase(`section.remarks.${remark}`)] : []),
      ...coneNotes(solid, section),
      ...(CLIPPED.includes(section.shape) ? [phrase('section.clipped')] : []),
    ],
  };
}
