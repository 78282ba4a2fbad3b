import { indexAt, type Cell } from '../../geometry/nets/cells';
import { CUBE_SIDES } from '../../geometry/nets/folding';
import { atOnePlace, type NetSpot } from '../../geometry/nets/spots';
import { markedSpots, POINT_NAMES, squaresOf, type FoldState, type Writing } from './state';

/** Adds a square, or takes it away with all that is on it. The new shape waits for a guess. Null for a seventh square. */
export function withSquareToggled(state: FoldState, cell: Cell): FoldState | null {
  const before = squaresOf(state);
  const index = indexAt(before, ...cell);
  const cells = index < 0 ? [...before, cell] : before.filter((_, i) => i !== index);
  if (cells.length > CUBE_SIDES.length) return null;
  const stays = ({ on }: { on: Cell }) => indexAt(cells, ...on) >= 0;
  return { cells, writings: state.writings?.filter(stays), points: state.points?.filter(stays), unanswered: true };
}

/** Gives a place the first free letter, or takes its letter away. Null if the letters have run out. */
export function withPointToggled(state: FoldState, spot: NetSpot): FoldState | null {
  const { points = [] } = state;
  const marked = markedSpots(state);
  const others = points.filter(({ name }) => !atOnePlace(marked[name], spot));
  if (others.length < points.length) return { ...state, points: others };
  const name = POINT_NAMES.find((letter) => !(letter in marked));
  if (!name) return null;
  const on = squaresOf(state)[spot[0]];
  return { ...state, points: [...points, { name, on, at: [spot[1] - on[0], spot[2] - on[1]] }] };
}

/** The user's own characters take the place of a question's numbers. */
export const withWritings = (state: FoldState, writings: Writing[]): FoldState => ({
  ...state,
  asked: undefined,
  writings,
});

export const answered = <State extends FoldState>(state: State): State => ({ ...state, unanswered: undefined });
