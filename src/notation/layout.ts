import type { MathBox } from './box';
import { type Expr, itemsOf, type LabelStyle, signOf, styled } from './expr';
import { signId } from './glyphs';
import {
  emptyBox,
  fractionBox,
  glyphBox,
  groupBox,
  place,
  powerBox,
  rootBox,
  subscriptBox,
  vectorBox,
} from './layoutBoxes';
import { breaksBetween, rolesOf, spaceBetween } from './layoutSpacing';

const laidOut: Record<LabelStyle, WeakMap<Expr, MathBox>> = { subscript: new WeakMap(), prime: new WeakMap() };

/** Boxes side by side. */
export const joined = (boxes: readonly MathBox[]): MathBox =>
  boxes.length === 1 ? boxes[0] : boxes.reduce((box, part) => place(box, part, box.width), emptyBox());

/** An expression in the pieces between which a line may break. Each piece's width includes the space after it. */
export function layoutTerms(expr: Expr, style: LabelStyle): MathBox[] {
  const items = itemsOf(expr);
  const roles = rolesOf(items);
  let term = emptyBox();
  const terms = [term];
  items.forEach((item, i) => {
    if (i > 0) {
      term.width += spaceBetween(roles[i - 1], roles[i]);
      const signAlone = i === 1 && roles[0] === 'pause';
      if (breaksBetween(roles[i - 1], roles[i]) && !signAlone) terms.push((term = emptyBox()));
    }
    const box = layout(item, style);
    // A degree sign stays at the top of tall brackets.
    const degrees = signOf(item) === '°' && items[i - 1]?.kind === 'group';
    place(term, box, term.width, degrees ? box.ascent - layout(items[i - 1], style).ascent : 0);
  });
  return terms;
}

function typeset(expr: Expr, style: LabelStyle): MathBox {
  switch (expr.kind) {
    case 'number':
      return glyphBox(expr.text);
    case 'symbol':
      return glyphBox([signId(expr.text)]);
    case 'letter': {
      const { name, sub } = styled(expr, style);
      return sub ? subscriptBox(glyphBox(name), glyphBox(sub)) : glyphBox(name);
    }
    case 'row':
      return joined(layoutTerms(expr, style));
    case 'fraction':
      return fractionBox(layout(expr.top, style), layout(expr.bottom, style));
    case 'root':
      return rootBox(layout(expr.body, style), expr.cubic ? glyphBox('3') : undefined);
    case 'vector':
      return vectorBox(layout(expr.body, style));
    case 'power':
      return powerBox(layout(expr.base, style), layout(expr.exponent, style));
    case 'group':
      return groupBox(layout(expr.body, style));
  }
}

/** Typesets an expression on one line. The same expression gives the very same box, which no caller may change. */
export function layout(expr: Expr, style: LabelStyle): MathBox {
  let box = laidOut[style].get(expr);
  if (!box) laidOut[style].set(expr, (box = typeset(expr, style)));
  return box;
}
