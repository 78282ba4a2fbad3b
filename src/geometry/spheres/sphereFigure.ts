import { MathUtils, Vector3 } from 'three';
import { meanOf, overlay } from '../../figure/compose';
import {
  translucentPolygon,
  lengthLabel,
  levelCircle,
  nameLabel,
  rightAngleMark,
  segment,
  sides,
} from '../../figure/parts';
import type { Figure, Line, Pose, Surface } from '../../figure/types';
import { math } from '../../notation/math';
import type { Solid } from '../solids/registry';
import { solidFigure } from '../solids/solidFigure';
import type { Sphere, SphereKind } from './types';

/**
 * The solid's pose without its oblique drawing, which would shear a sphere into an ellipse. A flat cone is seen from
 * lower down, so that its apex stands clear of its base.
 */
export function spherePose({ kind: { pose }, shape }: Solid): Pose {
  const slope = shape.kind === 'cone' ? MathUtils.radToDeg(Math.atan2(shape.h.toNumber(), shape.r.toNumber())) : 90;
  return { azimuth: pose.azimuth, elevation: Math.min(pose.elevation, slope / 2) };
}

/** The solid without its own letters O and O₁: here O is the sphere's centre, and the bases' are O₁ and O₂. */
function relettered(solid: Solid, sphere: Sphere): Figure {
  const figure = solidFigure(solid);
  const letterOf = (name: string) =>
    Object.keys(sphere.points).find((letter) => sphere.points[letter].equals(solid.points[name])) ?? name;
  return {
    ...figure,
    lines: figure.lines.map((line) => ({ ...line, name: line.name?.map(letterOf) })),
    dots: [],
    labels: figure.labels.filter(({ id }) => id[0] !== 'O'),
  };
}

/** The sphere's circle through the base's vertices, which shows that they lie on it. A round solid's rim is one. */
function baseCircle({ shape }: Solid, center: Vector3): Line[] {
  if (shape.kind !== 'polyhedron') return [];
  const vertex = shape.vertices[shape.faces[0].corners[0]].toVector3();
  const foot = center.clone().setZ(vertex.z);
  return [levelCircle(foot, foot.distanceTo(vertex), 'accentFine')];
}

/** The solid with a sphere, its radius and the lines of the derivation. */
export function sphereFigure(solid: Solid, sphere: Sphere, kind: SphereKind): Figure {
  const at = (name: string) => (sphere.points[name] ?? solid.points[name]).toVector3();
  const figure = relettered(solid, sphere);
  const center = at('O');
  const radius = sphere.radius.toNumber();
  const corners = sphere.polygon.map(at);
  const added = Object.keys(sphere.points).filter((name) => !figure.labels.some(({ id }) => id === name));
  const toneOf = (name: string) => (name === 'O' ? 'accent' : 'helper');
  const surfaces: Surface[] = [
    { kind: 'translucentSphere', center, radius, fill: 'helperTint', tone: 'accentFine' },
    translucentPolygon(corners, 'accentTint'),
  ];
  return overlay(figure, {
    surfaces: solid.shape.kind === 'sphere' ? [] : surfaces,
    lines: [
      ...(kind === 'circumscribed' ? baseCircle(solid, center) : []),
      ...sides(corners, 'helper'),
      ...sphere.segments.map(([from, to]) => segment(at(from), at(to), 'helper')),
      ...sphere.rightAngles.map(([first, corner, last]) => rightAngleMark(at(corner), at(first), at(last), 'helper')),
      segment(center, at(sphere.radiusTo), 'accent'),
    ],
    dots: added.map((name) => ({ at: at(name), tone: toneOf(name) })),
    labels: [
      ...added.map((name) => nameLabel(name, at(name), toneOf(name))),
      // Outside the polygon, the letter cannot be taken for another side's.
      { ...lengthLabel('radius', center, at(sphere.radiusTo), math`R`, 'accent'), awayFrom: meanOf(corners) },
    ],
    frame: kind === 'circumscribed' ? { center, radius } : figure.frame,
  });
}
