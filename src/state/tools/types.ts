import type { Camera } from '../../drawing/camera';
import type { Drawing, FigureStyle } from '../../drawing/drawing';
import type { CanvasSize } from '../../drawing/View';
import type { FigureAnimation } from '../../figure/types';
import type { Solid } from '../../geometry/solids/registry';
import type { Report } from '../../notation/phrase';

export type FlatFigure = (camera: Camera | null, size: CanvasSize, style: FigureStyle) => Drawing;

/** What a scene looks like and what is said of it, wherever it is shown. */
export interface Presentation {
  animation: FigureAnimation;
  report: Report;
  /** A flat sheet that is presented in place of `show`. */
  flat?: FlatFigure;
}

/** How one tool keeps its state in a scene, and what that state shows. */
export interface ToolModel<State> {
  /** Validates a stored `toolState`, which is plain JSON. Throws if it is damaged or does not suit the solid. */
  read(stored: unknown, solid: Solid): State;
  initial(solid: Solid): State;
  present(solid: Solid, state: State): Presentation;
}
