import type { Phrase } from '../../notation/phrase';
import type { Quantity } from '../../notation/quantity';
import type { Angle } from './angle';
import type { Relation } from './space';

/** What a measure found. */
export interface Outcome {
  /** What was measured, by its letters. */
  headline: Phrase;
  note?: Phrase;
  angle?: Angle;
  /** The angle, up to 90°, at which a dihedral angle's two planes meet. */
  planesAngle?: Angle;
  distance?: Quantity;
  /** How two lines lie to each other. */
  relation?: Relation;
}
