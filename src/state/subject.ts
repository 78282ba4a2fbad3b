import { choosePoints, type Marking, type PointChoice, withoutPicked } from '../geometry/model/marking';
import { isJoin, withMarks } from '../geometry/model/points';
import type { PointId, PointMark } from '../geometry/model/types';
import type { Solid } from '../geometry/solids/registry';
import { solidOf } from '../reading/readSolid';
import { builtSolid } from './built';
import { changed, type History, latestOn, typingEnded } from './history';
import { picksOf, type Scene, type Subject, subjectOf } from './scene';

/** The model of a scene's solid with its added points. */
export const solidOfScene = ({ solidType, params, built, marks, names }: Subject): Solid =>
  built ? builtSolid(built, { marks, names }) : withMarks(solidOf(solidType, params), marks, names);

/**
 * What a scene becomes when its tool's picks are replaced. New points are added to it, and those that were added only
 * for the old picks go, unless they are among the `kept`. If a choice cannot be placed, nothing is picked.
 */
export function repick(
  scene: Scene,
  choices: readonly PointChoice[],
  kept: readonly PointId[] = [],
): Marking & { picks: PointId[] } {
  const dropped = picksOf(scene).filter((id) => !choices.includes(id) && !kept.includes(id));
  const marking = withoutPicked(scene, dropped);
  const chosen = choosePoints(solidOfScene({ ...scene, ...marking }), marking, choices);
  return { ...(chosen?.marking ?? marking), picks: chosen?.ids ?? [] };
}

/** The scene that a tool was left with, on a subject that has come back from other tools. Its picks come back too. */
export function withWorkOf<State>(work: Scene<State>, brought: Scene<State>): Scene<State> {
  const scene = { ...brought, toolState: work.toolState };
  const lost = work.marks.filter(
    (mark): mark is PointMark =>
      !isJoin(mark) &&
      mark.picked === true &&
      picksOf(work).includes(mark.id) &&
      !brought.marks.some(({ id }) => id === mark.id),
  );
  const { marks, names } = repick(scene, lost, picksOf(work));
  return { ...scene, marks, names };
}

/** A tool's history when a solid is brought back to it. The tool's latest work on that kind of solid goes on. */
export function resumed<State>(left: History<State>, brought: Scene<State>): History<State> {
  const work = latestOn(left, brought);
  const scene = work ? withWorkOf(work, brought) : brought;
  // `subjectOf` names the optional parts too, so that the conditions of the figure before do not stay.
  return changed(typingEnded(left), { ...scene, ...subjectOf(scene) });
}
