import { modelFigure } from '../../src/geometry/model/modelFigure';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { DEFAULT_GORES, unfoldingAnimation } from '../../src/geometry/unfolding/unfold';
import { initialParams, solidOf } from '../../src/reading/readSolid';

/** Every solid that unfolds, at the sizes that the viewer opens with. */
export const UNFOLDINGS = SOLID_TYPES.map((type) => {
  const solid = solidOf(type, initialParams(type));
  return { type, animation: unfoldingAnimation(solid, { lit: [], gores: DEFAULT_GORES, closed: modelFigure(solid) }) };
}).filter(({ animation }) => animation.motion);
