import type { Camera } from '../drawing/camera';
import type { Drawing, FigureStyle } from '../drawing/drawing';
import type { CanvasSize } from '../drawing/View';
import type { FigureAnimation } from '../figure/types';
import type { Solid } from '../geometry/solids/registry';
import type { TextKey } from '../locales/keys';
import type { Phrase, Report } from '../notation/phrase';
import type { Records } from '../state/records';

export type FlatFigure = (camera: Camera | null, size: CanvasSize, style: FigureStyle) => Drawing;

/** A phrase of the string table, or bundled text. */
export type Wording = Phrase | string;

/** A report that can stand away from its tool's page, because it begins with what is given. */
export interface SceneReport extends Omit<Report, 'steps'> {
  /** The solid and its sizes, or a problem's statement. */
  given?: Wording;
  /** A problem's hint and answer. */
  remarks?: readonly { title: TextKey; text: Wording }[];
  steps?: Wording[];
}

/** What a scene looks like and what is said of it, wherever it is shown. */
export interface Presentation {
  animation: FigureAnimation;
  report: SceneReport;
  /** A flat sheet that is presented in place of `animation`. */
  flat?: FlatFigure;
  /** The sheet without what it gives away, where `flat` shows an answer. */
  flatUnanswered?: FlatFigure;
  /** What the figure is called where it is not the scene's solid, whose sizes then mean nothing. */
  ownFigure?: TextKey;
}

/** How one tool keeps its state in a scene, and what that state shows. */
export interface ToolDefinition<State> {
  /** Validates a stored `toolState`, which is plain JSON. Throws if it is damaged. */
  read(stored: unknown, solid: Solid): State;
  initial(solid: Solid): State;
  present(solid: Solid, state: State): Presentation;
  /** Where the state can hold results back, the presentation with all of them. */
  whole?(solid: Solid, state: State): Presentation;
  /** True where the state only says how the solid is shown, so that undo leaves it alone. */
  stateIsView?: boolean;
  /** The state of an open scene, where part of it follows the user's records. */
  withRecords?(state: State, records: Records): State;
}

/** A scene's `toolState` as its tool's own type. Null is the tool's beginning. Throws as `read` does. */
export const stateOf = <State>(definition: ToolDefinition<State>, stored: unknown, solid: Solid): State =>
  stored === null ? definition.initial(solid) : definition.read(stored, solid);

export const presentStored = <State>(definition: ToolDefinition<State>, stored: unknown, solid: Solid): Presentation =>
  definition.present(solid, stateOf(definition, stored, solid));

export const presentWhole = <State>(definition: ToolDefinition<State>, solid: Solid, state: State): Presentation =>
  (definition.whole ?? definition.present)(solid, state);
