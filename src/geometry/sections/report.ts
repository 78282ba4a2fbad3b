import type { Degrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { type Expr, number, points } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { type Finding, ok, type Phrase, phrase, type Report } from '../../notation/phrase';
import { inDegrees, isBrief, resultOf } from '../../notation/quantity';
import { hasFreePart, whyUnfixed } from '../construction/assumptions';
import { isFixed } from '../model/freedom';
import type { Body, Model } from '../model/types';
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
export function controlValue(setting: PlaneSetting, control: Control): Expr {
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
  return [phrase('section.coneRule', { ...rule, plane: controlValue(setting, 'tilt'), generatrix })];
}

type Size = (section: Section) => Real | undefined;

const SIZES = {
  area: ({ area }) => area,
  perimeter: ({ perimeter }) => perimeter,
  smallerVolume: ({ pieces }) => pieces?.[0],
  largerVolume: ({ pieces }) => pieces?.[1],
} satisfies Record<string, Size>;

const ratioOf: Size = ({ pieces }) => pieces?.[0].div(pieces[1]);

function ratioNotes(ratio?: Real): Phrase[] {
  if (!ratio?.exact || !ratio.isRational() || !isBrief(ratio)) return [];
  const [{ n, d }] = ratio.exact.terms;
  return [
    ratio.equals(1)
      ? phrase('section.equalPieces')
      : phrase('section.ratio', { ratio: math`${number(n)}:${number(d)}` }),
  ];
}

/**
 * What is said of a section, leaving out each value that the model's conditions do not fix. `cutOf` cuts another
 * figure in the same way, and `corners` are the letters of a polygon's corners, where it has them.
 */
export function sectionReport(
  model: Model,
  section: Section,
  cutOf: (model: Model) => SectionResult | null,
  corners: string[],
): Report {
  const cuts = new Map<Body, SectionResult | null>([[model.body, ok(section)]]);
  const isGuess = model.freedom?.isBodyGuessed;
  const isKnown = (size: Size) =>
    !isGuess &&
    isFixed(model, (each) => {
      if (!cuts.has(each.body)) cuts.set(each.body, cutOf(each));
      const cut = cuts.get(each.body);
      return (cut?.ok && size(cut.value)?.toNumber()) || null;
    });
  const sizes = (Object.keys(SIZES) as (keyof typeof SIZES)[]).filter((id) => SIZES[id](section));
  const findings = sizes
    .filter((id) => isKnown(SIZES[id]))
    .map((id): Finding => ({ id, name: phrase(`section.${id}`), quantity: { value: SIZES[id](section)! } }));
  const { remark } = section;
  const shape = phrase(`section.shapes.${section.shape}`);
  return {
    headline:
      corners.length > 0 && section.shape !== 'polygons'
        ? phrase('section.lettered', { corners: points(...corners), shape })
        : phrase('section.unlettered', { shape }),
    findings,
    notes: [
      ...(model.freedom && findings.length < sizes.length
        ? [isGuess ? phrase('measure.bodyGuessed') : whyUnfixed(model.freedom)]
        : []),
      ...(hasFreePart(model) ? [phrase('section.asDrawn')] : []),
      ...(isKnown(ratioOf) ? ratioNotes(ratioOf(section)) : []),
      ...(remark ? [phrase(`section.remarks.${remark}`)] : []),
      ...conicNotes(model.body, section),
      ...(CLIPPED.includes(section.shape) ? [phrase('section.clipped')] : []),
    ],
  };
}
