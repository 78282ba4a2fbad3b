import { initialParams, solidOf } from '../../src/geometry/solids/params';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { solidFigure } from '../../src/geometry/solids/solidFigure';
import { DEFAULT_GORES, unfoldingAnimation } from '../../src/geometry/unfolding/unfold';

/** Every solid that unfolds, at the sizes that the viewer opens with. */
export const UNFOLDINGS = SOLID_TYPES.map((type) => {
  const solid = solidOf(type, initialParams(type));
  return { type, animation: unfoldingAnimation(solid, { lit: [], gores: DEFAULT_GORES, closed: solidFigure(solid) }) };
}).filter(({ animation }) => animation.motion);
