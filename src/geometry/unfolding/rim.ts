import type { Vector3 } from 'three';

/** A rim is drawn as this many straight pieces, which lose under 0.3% of any length or area. */
export const STRIPS = 48;

/** Every so many points of a rim are enough to keep it in frame. */
export const spanning = (rim: readonly Vector3[]): Vector3[] => rim.filter((_, i) => i % 4 === 0);

/** The turns of a rim's points, from one cut edge to the other. */
export const TURNS = Array.from({ length: STRIPS + 1 }, (_, i) => Math.PI * ((2 * i) / STRIPS - 1));
