/** What follows from the profile of a cylinder, a cone or a conical frustum. */
import type { Real } from '../../exact/Real';
import { Vector } from '../space/Vector';
import type { Revolved } from './types';

/** A revolved body's sizes in doubles. */
export type Profile = Record<'baseRadius' | 'topRadius' | 'height', number>;

export const profileOf = ({ baseRadius, topRadius, height }: Revolved): Profile => ({
  baseRadius: baseRadius.toNumber(),
  topRadius: topRadius.toNumber(),
  height: height.toNumber(),
});

export const isCylinder = ({ baseRadius, topRadius }: Revolved): boolean => baseRadius.equals(topRadius);

export const generatrixOf = ({ baseRadius, topRadius, height }: Revolved): Real =>
  new Vector(baseRadius.sub(topRadius), 0, height).length();

/** The radius at a share of the height. */
export const radiusAt = ({ baseRadius, topRadius }: Revolved, share: Real): Real =>
  baseRadius.add(topRadius.sub(baseRadius).mul(share));
