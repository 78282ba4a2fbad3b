import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

interface StrokeOptions {
  steps?: number;
  /** Lift the fingers while they still move. Otherwise they rest first, so that nothing glides on. */
  fling?: boolean;
}

const REST_MS = 150;

export async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export const nextFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

const between = (from: Point, to: Point, t: number): Point => ({
  x: from.x + (to.x - from.x) * t,
  y: from.y + (to.y - from.y) * t,
});

/** Real touch events, sent through the browser's own input pipeline. Points are CSS pixels of the viewport. */
export class Touch {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async on(page: Page): Promise<Touch> {
    return new Touch(page, await page.context().newCDPSession(page));
  }

  down(...fingers: Point[]) {
    return this.send('touchStart', fingers);
  }

  move(...fingers: Point[]) {
    return this.send('touchMove', fingers);
  }

  up() {
    return this.send('touchEnd', []);
  }

  async tap(at: Point) {
    // Sent together: on a busy machine, waiting for the first would turn the tap into a long press.
    await Promise.all([this.down(at), this.up()]);
  }

  drag(from: Point, to: Point, options?: StrokeOptions) {
    return this.stroke([from], [to], options);
  }

  /** A quick flick. Its events carry their own times, so that a busy machine does not slow it down. */
  async fling(from: Point, to: Point) {
    const start = Date.now() / 1000;
    const steps = 8;
    const at = (step: number) => start + step * 0.012;
    await this.send('touchStart', [from], start);
    for (let step = 1; step < steps; step++) await this.send('touchMove', [between(from, to, step / steps)], at(step));
    await Promise.all([this.send('touchMove', [to], at(steps)), this.send('touchEnd', [], at(steps))]);
  }

  /** Two fingers on either side of `centre` go from one distance apart to another. */
  pinch(centre: Point, fromGap: number, toGap: number, options?: StrokeOptions) {
    const apart = (gap: number) => [-gap / 2, gap / 2].map((dx) => ({ x: centre.x + dx, y: centre.y }));
    return this.stroke(apart(fromGap), apart(toGap), options);
  }

  /** Moves any number of fingers in straight lines. */
  async stroke(from: Point[], to: Point[], { steps = 12, fling = false }: StrokeOptions = {}) {
    await this.down(...from);
    for (let step = 1; step <= steps; step++) {
      await this.move(...from.map((start, finger) => between(start, to[finger], step / steps)));
    }
    if (!fling) await this.page.waitForTimeout(REST_MS);
    await this.up();
    await nextFrame(this.page);
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[], timestamp?: number) {
    const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}
