import { PixelRatio } from 'react-native';
import { areaOf, extend, strokesMet, toInk, unionOf, type PenStroke, type InkTransform } from '../../drawing/ink';
import type { Box, CanvasSize, ScreenPoint } from '../../drawing/View';
import { InkSheet } from '../../painters/skia/InkSheet';
import { paintInk } from '../../painters/skia/paintInk';
import type { SkiaViewHandle } from '../SkiaView/types';
import type { Board, BoardChange } from './Board';

/** What a finger leaves, with the width in points of the canvas. */
export type PenTip = { color: string; width: number } | 'eraser';

const ERASER_RADIUS = 12;
/** The strokes are turned into pixels once the figure and the pen have been still for this many milliseconds. */
const REST_MS = 100;
/** So many strokes are painted between two chances for a touch. */
const STROKES_AT_ONCE = 50;

/** Turns a finger's path into strokes of a board, and keeps a view painted with them. React sees none of it. */
export class Pen {
  private readonly sheet: InkSheet;
  private page: (CanvasSize & InkTransform) | null = null;
  private stroke: PenStroke | null = null;
  private eraser: { at: ScreenPoint; used: boolean } | null = null;
  private baking: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly board: Board,
    private readonly show: SkiaViewHandle['show'],
    private readonly ratio = PixelRatio.get(),
  ) {
    this.sheet = new InkSheet(board.strokes);
  }

  /** Follows the board until the returned function is called. */
  attach(): () => void {
    const unsubscribe = this.board.subscribe((change) => change && this.follow(change));
    return () => {
      unsubscribe();
      clearTimeout(this.baking);
      this.sheet.dispose();
    };
  }

  /** Called with every frame of the figure. Turning it leaves the strokes as they are. */
  place({ width, height }: CanvasSize, { origin, scale }: InkTransform): void {
    const old = this.page;
    const sameSize = old?.width === width && old.height === height;
    if (sameSize && old.scale === scale && old.origin.x === origin.x && old.origin.y === origin.y) return;
    this.page = { width, height, origin, scale };
    const strokes = this.stroke ? [...this.board.strokes, { ...this.stroke }] : this.board.strokes;
    if (strokes.length === 0) return;
    this.bakeLater();
    if (!sameSize) return this.paint();
    this.paint(unionOf([areaOf(strokes, old), areaOf(strokes, this.page)]));
  }

  down(at: ScreenPoint, tip: PenTip): void {
    const { page } = this;
    if (!page) return;
    this.up();
    if (tip === 'eraser') {
      this.sheet.bake(page, this.ratio, page, Infinity);
      this.eraser = { at, used: false };
      return this.move(at);
    }
    const width = Number((tip.width / page.scale).toPrecision(3));
    this.stroke = { color: tip.color, width, points: [toInk(at, page)] };
    this.paintTip(this.stroke, page);
  }

  move(to: ScreenPoint): void {
    const { page, stroke, eraser } = this;
    if (!page) return;
    if (stroke && extend(stroke, to, page)) this.paintTip(stroke, page);
    if (!eraser) return;
    const met = strokesMet(this.board.strokes, toInk(eraser.at, page), toInk(to, page), ERASER_RADIUS / page.scale);
    this.board.erase(met, eraser.used);
    this.eraser = { at: to, used: eraser.used || met.length > 0 };
  }

  up(): void {
    const { stroke } = this;
    this.stroke = this.eraser = null;
    if (stroke) this.board.add(stroke);
  }

  /** Takes back what the finger has written or erased since it went down. */
  cancel(): void {
    const { page, stroke, eraser } = this;
    this.stroke = this.eraser = null;
    if (stroke && page) this.paint(areaOf([stroke], page));
    if (eraser?.used) this.board.undo();
  }

  paint(changed?: Box): void {
    const { page, stroke } = this;
    if (!page) return;
    this.show((canvas) => {
      this.sheet.paint(canvas, page, this.ratio);
      if (stroke) paintInk(canvas, [stroke], page);
    }, changed);
  }

  /** A new point also bends the step before it. */
  private paintTip(stroke: PenStroke, page: InkTransform): void {
    this.paint(areaOf([{ ...stroke, points: stroke.points.slice(-3) }], page));
  }

  private follow(change: BoardChange): void {
    if ('rescaled' in change) {
      // The figure's next frame brings its new scale, and paints everything afresh.
      this.page = null;
      return this.sheet.dispose();
    }
    if (!this.page) return;
    const area = areaOf('added' in change ? [change.added] : change.altered, this.page);
    if ('added' in change) this.sheet.add();
    else this.sheet.repaint(area);
    this.paint(area);
    this.bakeLater();
  }

  /** Works in the pauses, so that no stroke waits for it. */
  private bakeLater(wait = REST_MS): void {
    clearTimeout(this.baking);
    this.baking = setTimeout(() => {
      const { page } = this;
      if (this.stroke) this.bakeLater();
      else if (page && !this.sheet.bake(page, this.ratio, page, STROKES_AT_ONCE)) this.bakeLater(0);
    }, wait);
  }
}
