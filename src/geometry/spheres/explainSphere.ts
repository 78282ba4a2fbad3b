import { Sphere as Ball, type Vector3 } from 'three';

import { toDegrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { meanOf } from '../../figure/compose';
import { lengthLabel, levelCircle, segment } from '../../figure/parts';
import type { Figure, Line, Pose } from '../../figure/types';
import { math } from '../../notation/math';
import { type Phrase, phrase, type Report } from '../../notation/phrase';
import { assumptionsOf } from '../construction/assumptions';
import { Construction } from '../construction/Construction';
import { lengthIs, names } from '../construction/wording';
import { definitionsOf, pickedPoints } from '../model/marking';
import { placeOf, pointAt, withMarks } from '../model/points';
import type { Body, Model } from '../model/types';
import { formulaOf, rightSideOf, valuesOf } from '../solids/formulas';
import { SOLIDS } from '../solids/registry';
import { pairsOf } from '../space/polygon';
import { Vector } from '../space/Vector';
import { deriveCircumscribed } from './circumscribed';
import type { Derivation } from './derivation';
import type { Sphere } from './findSphere';
import { deriveInscribed } from './inscribed';
import type { OwnedSphere } from './sphereOf';

interface ExplainedSphere {
  figure: Figure;
  report: Report;
}

/**
 * The model's pose without its oblique drawing, which would shear a sphere into an ellipse. A flat cone is seen from
 * lower down, so that its apex stands clear of its base.
 */
export function spherePose({ pose, body }: Model): Pose {
  const taper = body.kind === 'revolved' ? body.baseRadius.sub(body.topRadius).div(body.height).toNumber() : 0;
  return { azimuth: pose.azimuth, elevation: Math.min(pose.elevation, toDegrees(Math.atan2(1, Math.abs(taper))) / 2) };
}

/** Frees the letter O for the sphere's centre: the centres of a round body's bases become O₁ and O₂. */
function relettered(model: Model, { centre }: Sphere): Model {
  if (model.body.kind !== 'revolved') return model;
  const [bottom, top] = [Real.ZERO, model.body.height].map((z) => pointAt(model, new Vector(0, 0, z)));
  const used = [...model.points.values()].filter((point) => point !== top).map(({ name }) => name);
  if (bottom?.name !== 'O' || centre.isZero() || used.includes('O1') || used.includes('O2')) return model;
  return withMarks(model, [], { [bottom.id]: 'O1', ...(top?.name === 'O1' && { [top.id]: 'O2' }) });
}

function itself(construction: Construction, { centre: at, radius }: Sphere): Derivation {
  const [centre, end] = [construction.point(at, 'O'), construction.point(new Vector(radius, 0, 0), 'Q')];
  construction.say(phrase('spheres.itself', { center: names(centre), equation: math`R = ${lengthIs(centre, end)}` }));
  return { centre, radiusTo: end, polygon: [] };
}

/** The sphere's circle through the base's vertices, which shows that they lie on it. A round body's rim is one. */
function baseCircle(body: Body, centre: Vector3): Line[] {
  if (body.kind !== 'polyhedron') return [];
  const corners = body.cornersOf(body.faces[0]).map((corner) => corner.toVector3());
  const foot = centre.clone().setZ(corners[0].z);
  const isLevel = corners.every(({ z }) => z === foot.z);
  return isLevel ? [levelCircle(foot, foot.distanceTo(corners[0]), 'accentFine')] : [];
}

function figureOf(construction: Construction, sphere: OwnedSphere, derivation: Derivation): Figure {
  const { body, kind } = sphere;
  const [center, end] = [derivation.centre, derivation.radiusTo].map(placeOf);
  const radius = sphere.radius.toNumber();
  const awayFrom = meanOf(derivation.polygon.map(placeOf));
  construction.draw({
    surfaces:
      body.kind === 'sphere'
        ? []
        : [{ kind: 'translucentSphere', center, radius, fill: 'helperTint', tone: 'accentFine' }],
    lines: [
      ...(kind === 'circumscribed' && derivation.polygon.length > 0 ? baseCircle(body, center) : []),
      segment(center, end, 'accent'),
    ],
    // Outside the polygon, the letter cannot be taken for another side's.
    labels: [{ ...lengthLabel('radius', center, end, math`R`, 'accent'), awayFrom }],
  });
  const figure = construction.figure([derivation.centre, ...construction.picked]);
  if (kind === 'inscribed') return figure;
  const bounds = new Ball(center.clone(), radius);
  for (const { points } of figure.lines) for (const at of points) bounds.expandByPoint(at);
  for (const { at } of figure.labels) bounds.expandByPoint(at);
  // A solid sphere reaches past its lines.
  const { model, plain } = construction;
  if (body !== model.body && model.body.kind === 'sphere')
    bounds.union(new Ball(plain.frame.center, plain.frame.radius));
  return { ...figure, frame: { center: bounds.center, radius: bounds.radius } };
}

function reportOf({ radius }: Sphere, steps: readonly Phrase[]): Report {
  const { surfaceArea, volume } = valuesOf(SOLIDS.sphere, { r: radius });
  const rightSide = (key: string) => rightSideOf(formulaOf(SOLIDS.sphere, key)!).expr;
  return {
    findings: [
      { id: 'radius', name: phrase('spheres.radius', { symbol: math`R` }), quantity: { value: radius } },
      { id: 'area', name: phrase('spheres.area', { symbol: math`S` }), quantity: { value: surfaceArea } },
      { id: 'volume', name: phrase('spheres.volume', { symbol: math`V` }), quantity: { value: volume } },
    ],
    steps: [
      ...steps,
      phrase('spheres.areaAndVolume', {
        area: math`S = ${rightSide('surfaceArea')} = ${surfaceArea}`,
        volume: math`V = ${rightSide('volume')} = ${volume}`,
      }),
    ],
  };
}

/** The figure of a sphere that has been found, and the derivation of its radius. */
export function explainSphere(model: Model, sphere: OwnedSphere): ExplainedSphere {
  const { body, kind } = sphere;
  const picks = body !== model.body && body.kind === 'polyhedron' ? Object.keys(body.vertices) : [];
  const picked = pickedPoints(model, picks);
  // Letters stay as they were while points were picked by them.
  const construction = new Construction(picks.length > 0 ? model : relettered(model, sphere), picked);
  construction.say(...definitionsOf(model, picked));
  construction.say(...assumptionsOf(model));
  const derive = body.kind === 'sphere' ? itself : kind === 'circumscribed' ? deriveCircumscribed : deriveInscribed;
  const derivation = derive(construction, sphere, body);
  for (const ends of pairsOf(picked)) construction.join('helper', ...ends);
  return {
    figure: figureOf(construction, sphere, derivation),
    report: reportOf(sphere, construction.steps),
  };
}
