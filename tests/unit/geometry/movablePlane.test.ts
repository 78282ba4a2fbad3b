import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { type Control, CONTROLS, type PlaneSetting } from '../../../src/geometry/sections/planeSetting';
import { settingThrough } from '../../../src/geometry/sections/section';
import { type Solid, SOLID_TYPES } from '../../../src/geometry/solids/registry';
import { MovablePlane } from '../../../src/pages/Section/MovablePlane';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { FIRST_SETTING } from '../../../src/tools/section';
import { picking } from '../../support/models';

const SIZE = { width: 390, height: 400 };
const cone = solidOf('cone', { r: '3', h: '4' });

/** Grabs a control's knob in the textbook's view, and gives the setting at each point of a straight drag. */
function drag(solid: Solid, start: PlaneSetting, control: Control, dx: number, dy: number): PlaneSetting[] {
  const plane = new MovablePlane(solid);
  const figure = plane.at(start).animation.at(0);
  const view = viewOf(figure.frame, homeCamera(solid.pose), SIZE);
  const knob = view.project(figure.labels.find(({ id }) => id === control)!.at);
  const follow = plane.grab(start, knob, view)!;
  return Array.from({ length: 201 }, (_, i) => follow({ x: knob.x + (dx * i) / 200, y: knob.y + (dy * i) / 200 }));
}

const shapesAlong = (solid: Solid, placements: PlaneSetting[]) => {
  const plane = new MovablePlane(solid);
  const shapes = placements.map((setting) => plane.at(setting).cut?.shape ?? 'none');
  return shapes.filter((shape, i) => shape !== shapes[i - 1]);
};

it.each(SOLID_TYPES)('each knob on the %s changes its own control, once the finger moves', (type) => {
  for (const control of CONTROLS) {
    const path = drag(solidOf(type, initialParams(type)), FIRST_SETTING, control, -30, 30);
    expect(path[0]).toEqual(FIRST_SETTING);
    expect(CONTROLS.filter((each) => path[200][each] !== FIRST_SETTING[each])).toEqual([control]);
  }
});

it('leaves a finger that is on no knob to turn the figure', () => {
  const plane = new MovablePlane(cone);
  const view = viewOf(plane.at(FIRST_SETTING).animation.at(0).frame, homeCamera(cone.pose), SIZE);
  expect(plane.grab(FIRST_SETTING, { x: 195, y: 200 }, view)).toBeNull();
});

it("a drag of the cone's tilt lands on the circle and on the parabola", () => {
  const start = { position: 65, tilt: 30, turn: 90 };
  expect(shapesAlong(cone, drag(cone, start, 'tilt', 0, 120))).toEqual(['ellipse', 'circle']);
  expect(shapesAlong(cone, drag(cone, start, 'tilt', 90, -90))).toEqual([
    'ellipse',
    'partOfEllipse',
    'parabola',
    'hyperbola',
  ]);
});

function nudges(solid: Solid, start: PlaneSetting, control: Control, direction: number, count: number): PlaneSetting[] {
  const plane = new MovablePlane(solid);
  const path = [start];
  while (path.length <= count) path.push(plane.nudge(path[path.length - 1], control, direction));
  return path;
}

it('the buttons slide the regular hexagon through every kind of section and out of the cube', () => {
  const cube = solidOf('cube', { a: '2' });
  const start = settingThrough(cube.body, picking(cube, ['A-B@1/2', 'C-C1@1/2', 'A1-D1@1/2']).places)!;
  const path = nudges(cube, start, 'position', 1, 15);
  expect(shapesAlong(cube, path)).toEqual(['regularHexagon', 'hexagon', 'equilateralTriangle', 'none']);
  expect(path.map(({ position }) => position.toFixed(1)).slice(3, 6)).toEqual(['65.0', '66.7', '70.0']);
  expect(path[15].position).toBe(110);
});

it('the buttons stop at the parabola and at the apex, and turn past 0°', () => {
  const tilted = nudges(cone, { position: 50, tilt: 50, turn: 0 }, 'tilt', 1, 2);
  expect(shapesAlong(cone, tilted)).toEqual(['partOfEllipse', 'parabola', 'hyperbola']);
  const slid = nudges(cone, { position: 50, tilt: 70, turn: 0 }, 'position', 1, 8);
  expect(shapesAlong(cone, slid)).toEqual(['hyperbola', 'isoscelesTriangle', 'hyperbola']);
  expect(nudges(cone, FIRST_SETTING, 'turn', -1, 3).map(({ turn }) => turn)).toEqual([30, 15, 0, 345]);
});

it.each([90, 60])("the buttons and a drag stop at the torus's figure of eight at a tilt of %d°", (tilt) => {
  const torus = solidOf('torus', { R: '2', r: '1' });
  const start = { position: 55, tilt, turn: 90 };
  const shapes = ['twoPieces', 'figureEight', 'onePiece'];
  expect(shapesAlong(torus, nudges(torus, start, 'position', 1, 5))).toEqual(shapes);
  expect(shapesAlong(torus, drag(torus, start, 'position', 70, 0))).toEqual(shapes);
});
