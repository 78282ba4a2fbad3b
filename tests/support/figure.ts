import type { Page } from '@playwright/test';
import type { Vector3 } from 'three';

import { homeCamera, viewOf } from '../../src/drawing/camera';
import type { Frame } from '../../src/figure/types';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import type { Control } from '../../src/geometry/sections/planeSetting';
import type { Solid, SolidType } from '../../src/geometry/solids/registry';
import { MovablePlane } from '../../src/pages/Section/MovablePlane';
import { type Params, solidOf } from '../../src/reading/readSolid';
import { FIRST_SETTING } from '../../src/tools/section';
import { picking } from './models';
import type { Point, Touch } from './touch';

/** Where a point of the model is on the page, while the figure is in the textbook's view. */
export async function placeOf(page: Page, solid: Solid, frame: Frame, at: Vector3): Promise<Point> {
  const box = (await page.getByTestId('figure').filter({ visible: true }).boundingBox())!;
  const { x, y } = viewOf(frame, homeCamera(solid.pose), box).project(at);
  return { x: box.x + x, y: box.y + y };
}

/** Taps a point such as `A-B@1/2` on a figure that has not been turned. */
export async function tapPoint(page: Page, touch: Touch, type: SolidType, params: Params, ref: string): Promise<void> {
  const solid = solidOf(type, params);
  await touch.tap(await placeOf(page, solid, modelFigure(solid).frame, picking(solid, [ref]).places[0].toVector3()));
}

/** Where a knob of the cutting plane is before the plane has been moved. */
export function knobOf(page: Page, type: SolidType, params: Params, control: Control): Promise<Point> {
  const solid = solidOf(type, params);
  const { frame, labels } = new MovablePlane(solid).at(FIRST_SETTING).animation.at(0);
  return placeOf(page, solid, frame, labels.find(({ id }) => id === control)!.at);
}
