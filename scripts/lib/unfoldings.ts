import { modelFigure } from '../../src/geometry/model/modelFigure';
import type { Model } from '../../src/geometry/model/types';
import { SOLID_TYPES, type SolidType } from '../../src/geometry/solids/registry';
import { DEFAULT_GORES, unfoldingAnimation, type UnfoldingOptions } from '../../src/geometry/unfolding/unfold';
import { initialParams, type Params, solidOf } from '../../src/reading/readSolid';

export const unfoldingOfModel = (model: Model, options: Partial<UnfoldingOptions> = {}) =>
  unfoldingAnimation(model, { lit: [], gores: DEFAULT_GORES, closed: modelFigure(model), ...options });

export const unfoldingOf = (type: SolidType, params: Params = {}, options: Partial<UnfoldingOptions> = {}) =>
  unfoldingOfModel(solidOf(type, { ...initialParams(type), ...params }), options);

/** Every solid that unfolds, at the sizes that the viewer opens with. */
export const UNFOLDINGS = SOLID_TYPES.map((type) => ({ type, animation: unfoldingOf(type) })).filter(
  ({ animation }) => animation.motion,
);

/** Solids that are very flat, very tall, upside down or many-sided. */
export const EXTREMES: [SolidType, Params][] = [
  ['cuboid', { a: '10', b: '8', c: '0.3' }],
  ['prism', { a: '1', h: '20' }],
  ['prism', { a: '1', h: '2', n: '8' }],
  ['pyramid', { a: '10', h: '0.5' }],
  ['pyramid', { a: '1', h: '10', n: '6' }],
  ['frustum', { a: '6', b: '2', h: '0.3' }],
  ['frustum', { a: '2', b: '3', h: '12', n: '5' }],
  ['cylinder', { r: '5', h: '0.3' }],
  ['cylinder', { r: '0.5', h: '20' }],
  ['cone', { r: '5', h: '0.5' }],
  ['cone', { r: '1', h: '15' }],
  ['coneFrustum', { R: '5', r: '2', h: '0.5' }],
  ['coneFrustum', { R: '2', r: '1.8', h: '12' }],
  ['coneFrustum', { R: '1', r: '2', h: '2' }],
];
