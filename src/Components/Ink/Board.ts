import { extentOf, rescaled, type PenStroke } from '../../drawing/ink';
import type { Box } from '../../drawing/View';

/** What one undo takes back: a new stroke, or erased ones with the places they had, in the order they went. */
type Step = { added: true } | { erased: [number, PenStroke][] };

export type BoardChange = { added: PenStroke } | { altered: PenStroke[] } | { rescaled: true };

/** The classroom's strokes and their history. It changes with the pen, so it lives outside React and Redux. */
export class Board {
  private readonly list: PenStroke[];
  private readonly steps: Step[] = [];
  private saved: readonly PenStroke[];
  private copy: readonly PenStroke[] | null = null;
  private readonly listeners = new Set<(change: BoardChange | null) => void>();

  constructor(saved: readonly PenStroke[] = []) {
    this.list = [...saved];
    this.saved = saved;
  }

  /** Always the same array. */
  get strokes(): readonly PenStroke[] {
    return this.list;
  }

  /** A copy that keeps its identity until the strokes change. */
  snapshot(): readonly PenStroke[] {
    return (this.copy ??= [...this.list]);
  }

  /** The room that a stage must keep in view for the strokes. */
  extent = (): Box | null => (this.list.length > 0 ? extentOf(this.list) : null);

  get canUndo(): boolean {
    return this.steps.length > 0;
  }

  /** Erasing saved strokes is a change too. */
  get hasUnsavedChanges(): boolean {
    return this.list.length !== this.saved.length || this.list.some((stroke, i) => stroke !== this.saved[i]);
  }

  /** Takes the snapshot that was saved. Strokes drawn since it was taken are still unsaved. */
  markSaved(snapshot: readonly PenStroke[]): void {
    this.saved = snapshot;
    this.listeners.forEach((listener) => listener(null));
  }

  add(stroke: PenStroke): void {
    this.list.push(stroke);
    this.steps.push({ added: true });
    this.tell({ added: stroke });
  }

  /** `goingOn` joins this to the erasing before it, so that one undo restores a whole sweep. */
  erase(strokes: readonly PenStroke[], goingOn = false): void {
    if (strokes.length === 0) return;
    const altered = [...strokes];
    const last = this.steps.at(-1);
    const step = goingOn && last && 'erased' in last ? last : { erased: [] as [number, PenStroke][] };
    if (step !== last) this.steps.push(step);
    for (const stroke of altered.reverse()) {
      const place = this.list.lastIndexOf(stroke);
      step.erased.push([place, this.list.splice(place, 1)[0]]);
    }
    this.tell({ altered });
  }

  clear(): void {
    this.erase(this.list);
  }

  undo(): void {
    const step = this.steps.pop();
    if (!step) return;
    if ('added' in step) return this.tell({ altered: this.list.splice(-1) });
    for (const [place, stroke] of step.erased.reverse()) this.list.splice(place, 0, stroke);
    this.tell({ altered: step.erased.map(([, stroke]) => stroke) });
  }

  /** Follows the figure to new sizes, history and all. It is no step, and leaves saved strokes saved. */
  rescale(factor: number): void {
    const twins = new Map<PenStroke, PenStroke>();
    function twinOf(stroke: PenStroke): PenStroke {
      if (!twins.has(stroke)) twins.set(stroke, rescaled(stroke, factor));
      return twins.get(stroke)!;
    }
    this.list.forEach((stroke, i) => (this.list[i] = twinOf(stroke)));
    this.saved = this.saved.map(twinOf);
    for (const step of this.steps) {
      if ('erased' in step) step.erased = step.erased.map(([place, stroke]) => [place, twinOf(stroke)]);
    }
    this.tell({ rescaled: true });
  }

  /** A listener hears null after a save. Returns the function that ends the subscription. */
  subscribe = (listener: (change: BoardChange | null) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private tell(change: BoardChange): void {
    this.copy = null;
    this.listeners.forEach((listener) => listener(change));
  }
}
