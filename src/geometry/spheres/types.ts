import type { Exact } from '../../exact/Exact';
import type { Phrase } from '../../notation/phrase';
import type { ExactVector } from '../ExactVector';

export const SPHERE_KINDS = ['circumscribed', 'inscribed'] as const;

export type SphereKind = (typeof SPHERE_KINDS)[number];

/** A sphere with the derivation of its radius. Its centre is the point O. */
export interface Sphere {
  radius: Exact;
  steps: Phrase[];
  /** Every point that the steps name, vertices aside. */
  points: Record<string, ExactVector>;
  /** The polygon that the derivation works in. */
  polygon: string[];
  /** Each names its corner in the middle. */
  rightAngles: [string, string, string][];
  /** Further lines of the derivation. */
  segments: [string, string][];
  /** Where the radius that is drawn ends. */
  radiusTo: string;
}

/** Why a solid has no such sphere. */
export interface NoSphere {
  reason: Phrase;
}
