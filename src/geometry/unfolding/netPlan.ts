/** Chooses how a polyhedron is cut, and how its net lies. */
import { Box2, MathUtils, ShapeUtils, Vector2, Vector3 } from 'three';

import { minBy } from '../../figure/minBy';
import type { Pose } from '../../figure/types';
import type { Edge, Face, Polyhedron } from '../model/Polyhedron';
import { around } from '../space/polygon';
import { awayIn } from '../space/towardEye';
import { cutInOrder, cutsLeft, readCuts, shuffledEdges } from './cuts';
import { type Chart, overlapsOf, Shell } from './Shell';
import { freedSwings, type Swing, textbookSwings } from './swings';

/** So many ways of cutting are tried for one without overlap. A convex body nearly always takes the first. */
const TRIES = 40;
/** A net is turned to fit a canvas this much wider than it is high… */
const CANVAS_SHAPE = 1.2;
/** …and each radian of turning must gain this share in size. */
const TURN_COST = 0.03;
const LEVEL = 1e-6;

const UP = new Vector3(0, 0, 1);

/** A whole net, in the plane of the face that stays still. */
export interface Lie {
  root: Face;
  /** The direction in that plane that is shown upright. */
  up: Vector3;
  chart: Chart;
  /** The body's faces in the chart. */
  faces: Vector2[][];
  overlaps: Vector2[][];
}

export interface NetPlan {
  shell: Shell;
  cuts: readonly Edge[];
  /** Whether the cuts are the user's. */
  isOwn: boolean;
  swings: readonly Swing[];
  /** Null until all cuts are made. */
  lie: Lie | null;
}

/** With this face still, the others open toward the viewer. */
const backOf = (shell: Shell, faces: readonly Face[], away: Vector3): Face =>
  minBy(faces, (face) => -shell.normalOf(face).dot(away));

/** Of the directions along and across the root's sides, the one that lets the net be drawn largest. */
function fittingUp(shell: Shell, swings: readonly Swing[], root: Face, natural: Vector3): Vector3 {
  const first = shell.chartOf(root);
  const corners = shell.flatten(swings, first).flat().map(first.lift);
  const options = around(shell.cornersOf(root)).flatMap(([from, to]) => {
    const side = to.clone().sub(from).normalize();
    return [shell.normalOf(root).cross(side), side].map((up) => (up.dot(natural) < 0 ? up.negate() : up));
  });
  return minBy(options, (up) => {
    const { x, y } = new Box2().setFromPoints(corners.map(shell.chartOf(root, up).flatten)).getSize(new Vector2());
    return Math.max(x / CANVAS_SHAPE, y) * (1 + TURN_COST * up.angleTo(natural));
  });
}

function lieOf(shell: Shell, swings: readonly Swing[], away: Vector3, turned: 'upright' | 'toFit'): Lie {
  const root = swings[swings.length - 1].parent;
  const rising = UP.clone().projectOnPlane(shell.normalOf(root));
  const natural = rising.length() > LEVEL ? rising.normalize() : away;
  const up = turned === 'toFit' ? fittingUp(shell, swings, root, natural) : natural;
  const chart = shell.chartOf(root, up);
  const faces = shell.flatten(swings, chart);
  return { root, up, chart, faces, overlaps: overlapsOf(faces) };
}

function planOfCuts(shell: Shell, cuts: readonly Edge[], away: Vector3, isOwn: boolean): NetPlan {
  const swings = freedSwings(shell.body, cuts, (faces) => backOf(shell, faces, away));
  const lie = cutsLeft(shell.body, cuts) === 0 ? lieOf(shell, swings, away, 'toFit') : null;
  return { shell, cuts, isOwn, swings, lie };
}

function textbookPlan(shell: Shell, away: Vector3): NetPlan | null {
  const { body } = shell;
  const sides = body.faces.filter(({ region }) => region === 'side');
  const swings = textbookSwings(body, backOf(shell, sides.length > 0 ? sides : body.faces, away));
  if (swings.length < body.faces.length - 1) return null;
  const cuts = body.edges.filter((edge) => swings.every(({ hinge }) => hinge !== edge));
  return { shell, cuts, isOwn: false, swings, lie: lieOf(shell, swings, away, 'upright') };
}

/** From each vertex, the edge that climbs most steeply in a direction. Cut along these, a convex body seldom overlaps. */
function steepestEdges({ body, places }: Shell, direction: Vector3): Edge[] {
  return Object.keys(places).flatMap((id) => {
    const climb = ({ ends }: Edge) =>
      places[ends[0] === id ? ends[1] : ends[0]].clone().sub(places[id]).normalize().dot(direction);
    const rising = body.edges.filter((edge) => edge.ends.includes(id) && climb(edge) > 0);
    return rising.length > 0 ? [minBy(rising, (edge) => -climb(edge))] : [];
  });
}

const overlapIn = ({ lie }: NetPlan): number => lie!.overlaps.reduce((sum, each) => sum + ShapeUtils.area(each), 0);

/** A whole net that has the `given` cuts, and no overlap if one is found. It is the same every time. */
function searchedPlan(shell: Shell, given: readonly Edge[], away: Vector3): NetPlan {
  const plans: NetPlan[] = [];
  for (let seed = 1; seed <= TRIES; seed++) {
    MathUtils.seededRandom(seed);
    const random = () => MathUtils.seededRandom() - 0.5;
    // A body that is not convex may need a way that no direction gives.
    const steepest = seed % 2 ? steepestEdges(shell, new Vector3(random(), random(), random())) : [];
    const cuts = cutInOrder(shell.body, [...given, ...steepest, ...shuffledEdges(shell.body, random)]);
    const plan = planOfCuts(shell, cuts, away, false);
    if (overlapIn(plan) === 0) return plan;
    plans.push(plan);
  }
  return minBy(plans, overlapIn);
}

/** The user's cuts, as far as they go. Without any that fit this body, the textbook's net, or another if that overlaps. */
export function netPlan(body: Polyhedron, pose: Pose, keys?: readonly string[]): NetPlan {
  const [shell, away] = [new Shell(body), awayIn(pose)];
  const own = keys && readCuts(body, keys);
  if (own) return planOfCuts(shell, own, away, true);
  const textbook = textbookPlan(shell, away);
  return textbook && overlapIn(textbook) === 0 ? textbook : searchedPlan(shell, [], away);
}

/** A plan with the cuts made that it still lacks. */
export const finished = (plan: NetPlan, pose: Pose): NetPlan =>
  plan.lie ? plan : searchedPlan(plan.shell, plan.cuts, awayIn(pose));
