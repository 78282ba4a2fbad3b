import type { Part } from '../../reading/problem/types';
import type { Built, Scene } from '../../state/scene';
import type { Answers } from './Answers';
import { drawPart, ownMarking } from './subject';

export type PartScene = Scene & { built: Built };

/** A problem's scene with one part's figure. The lines, letters and movable points of the part on screen stay behind. */
export function partScene(scene: Scene, answers: Answers, part: Part): PartScene | null {
  const figure = answers.figureOf(part);
  if (!figure.ok) return null;
  if (part === answers.part) return { ...scene, built: figure.value };
  const problem = { ...scene.problem!, part: answers.parts.indexOf(part) };
  const drawn = drawPart(problem, part, ownMarking(scene, answers.part), figure);
  return drawn.ok ? { ...scene, ...drawn.value, built: figure.value } : null;
}
