import { Real } from '../../exact/Real';
import { givensOf, isFormula, quantityOf, type Statable } from '../../geometry/solids/formulas';
import { fitNear } from '../../geometry/solids/givens/fits';
import type { SolidType } from '../../geometry/solids/registry';
import type { Sized, Sizes } from '../../geometry/solids/types';
import { SIZE_LIMITS } from '../../reading/readSize';
import { type Params, readingOf, readSolid } from '../../reading/readSolid';
import { nearestTo } from '../../reading/restate';

/** A slider's round values: from 0, so many steps of a number, or of that multiple of π. */
export interface Scale {
  step: number;
  steps: number;
  ofPi: boolean;
}

const DEGREES: Scale = { step: 5, steps: 72, ofPi: false };
/** The scales up to 2, 6 and 10. Each serves for any power of ten. */
const DECADE = [
  { step: 0.1, steps: 20 },
  { step: 0.5, steps: 12 },
  { step: 0.5, steps: 20 },
];
/** The scale reaches at least this many times as far as the value, and for a size as far as every other size. */
const HEADROOM = 1.5;
/** Few enough to drop the rounding error of 3 × 0.1. */
const DIGITS = 12;

export function scaleFor({ kind, sizes }: Sized, quantity: Statable): Scale {
  if (isFormula(quantity) && quantity.unit) return DEGREES;
  const value = sizes[quantity.key];
  const ofPi = value.exact?.terms.every(({ pi }) => pi === 1) ?? false;
  const largest = Math.max(...kind.fields.map(({ key }) => sizes[key].toNumber()));
  const wanted = isFormula(quantity) ? HEADROOM * value.toNumber() : Math.min(SIZE_LIMITS.largest, HEADROOM * largest);
  const reach = wanted / (ofPi ? Math.PI : 1);
  const tens = 10 ** (Math.ceil(Math.log10(reach)) - 1);
  const { step, steps } = DECADE.find((each) => each.step * each.steps * tens >= reach) ?? DECADE[DECADE.length - 1];
  return { step: step * tens, steps, ofPi };
}

export const reachOf = ({ step, steps, ofPi }: Scale): number => step * steps * (ofPi ? Math.PI : 1);

/** The round value so many steps along a scale, as it would be typed. */
export function textAt(quantity: Statable, { step, ofPi }: Scale, steps: number): string {
  if (steps === 0) return isFormula(quantity) ? '0' : String(SIZE_LIMITS.smallest);
  const number = Number((steps * step).toPrecision(DIGITS));
  return ofPi ? `${number === 1 ? '' : number}π` : String(number);
}

/** One given on its way along a scale while the others hold. Until it rests, all is done in doubles. */
export class Slide {
  private readonly solid: Sized;
  private readonly quantity: Statable;
  private readonly givens: Record<string, number>;
  private sizes: Sizes;

  constructor(
    private readonly type: SolidType,
    private readonly params: Params,
    key: string,
    private readonly scale: Scale,
  ) {
    this.solid = readingOf(type, params);
    this.sizes = this.solid.sizes;
    this.quantity = quantityOf(this.solid.kind, key)!;
    this.givens = Object.fromEntries(givensOf(this.solid).map((each) => [each, this.sizes[each].toNumber()]));
  }

  /** The solid at a share of the scale, or null where none fits. */
  to(share: number): Sized | null {
    const { kind } = this.solid;
    const { quantity } = this;
    const value = Math.max(share * reachOf(this.scale), isFormula(quantity) ? 0 : SIZE_LIMITS.smallest);
    const sizes = fitNear(kind, { ...this.givens, [quantity.key]: value }, this.sizes);
    const isWithin = (size: number) => size >= SIZE_LIMITS.smallest && size <= SIZE_LIMITS.largest;
    if (!sizes || !kind.fields.every(({ key }) => isWithin(sizes[key].toNumber())) || kind.conflict?.(sizes))
      return null;
    this.sizes = sizes;
    const vanished = value === SIZE_LIMITS.smallest && !isFormula(quantity) && quantity.vanishes;
    return { kind, sizes: vanished ? { ...sizes, [quantity.key]: Real.ZERO } : sizes };
  }

  /** The params with the round value that is nearest to a share of the scale, among those that a solid fits. */
  restAt(share: number): Params {
    const { type, params, quantity, scale } = this;
    const from = Math.round((this.givens[quantity.key] / reachOf(scale)) * scale.steps);
    const wanted = Math.round(share * scale.steps);
    for (let back = 0; back <= Math.abs(wanted - from); back++) {
      const rested = { ...params, [quantity.key]: textAt(quantity, scale, wanted + back * Math.sign(from - wanted)) };
      if (readSolid(type, rested).ok) return nearestTo(this.sizes, type, rested);
    }
    return params;
  }
}
