/** The parts of a surface that can be followed through its unfolding. Those that meet on the solid share a tag. */
import { overlay } from '../../figure/compose';
import { facetsOf } from '../../figure/parts';
import type { Dot, Figure, Parts, Surface, Tagged } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import type { Edge, Face, Polyhedron } from '../model/Polyhedron';
import type { PointId } from '../model/types';
import { keyOf } from './cuts';

/** Tags that mean the same on every solid. A face also has its `Region` as a tag. */
export const TAGS = {
  baseRim: 'base rim',
  topRim: 'top rim',
  /** A round side's cut generatrix, or a polyhedron's lateral edges. */
  lateral: 'lateral',
  angle: 'angle',
  firstSide: 'side 0',
  secondSide: 'side 1',
};

/** A lit rim keeps its colour, which tells which edge it meets. */
const LIT_RIMS: Partial<Record<Tone, Tone>> = { baseRim: 'baseRimFollowed', topRim: 'topRimFollowed' };
const MARKED: Tone[] = ['cut', 'followed', ...Object.values(LIT_RIMS)];

const DOT_SIZE = 1.8;
const LEVEL = 1e-9;

export const vertexTag = (id: PointId): string => `vertex ${id}`;

export const edgeTag = (edge: Edge): string => `edge ${keyOf(edge)}`;

export function edgeTags(edge: Edge): string[] {
  const regions = edge.faces.map(({ region }) => region);
  const kind = regions.includes('base') ? TAGS.baseRim : regions.includes('top') ? TAGS.topRim : TAGS.lateral;
  return [edgeTag(edge), kind];
}

export function faceTags({ faces }: Polyhedron, face: Face): string[] {
  const place = faces.filter(({ region }) => region === face.region).indexOf(face);
  return [`${face.region} ${place}`, face.region];
}

/** Lights the parts with any of these tags. A face is tinted over, so that it also shows behind others. */
export function lighting<Drawn extends Parts>(parts: Drawn, followed: readonly string[]): Drawn {
  if (followed.length === 0) return parts;
  const isLit = ({ tags }: Tagged) => tags?.some((tag) => followed.includes(tag));
  const polygons = parts.surfaces.flatMap((surface) => ('tags' in surface && isLit(surface) ? facetsOf(surface) : []));
  const tint: Surface = { kind: 'translucentPolygons', polygons, fill: 'followedTint' };
  const dots = parts.labels.filter(isLit).map(({ at }): Dot => ({ at, tone: 'followed', size: DOT_SIZE }));
  return {
    ...parts,
    surfaces: [...parts.surfaces, tint],
    lines: [
      ...parts.lines.filter((line) => !isLit(line)),
      ...parts.lines.filter(isLit).map((line) => ({ ...line, tone: LIT_RIMS[line.tone] ?? 'followed' })),
    ],
    dots: [...parts.dots, ...dots],
    labels: parts.labels.map((label) => (isLit(label) ? { ...label, tone: 'followed' } : label)),
  };
}

/** The closed solid, with what is cut or lit on `shut`, its surface before that has begun to open. */
export function withMarksOf(shut: Parts, closed: Figure): Figure {
  const isMarked = ({ tone }: { tone: Tone }) => MARKED.includes(tone);
  const marked = shut.lines.filter(isMarked);
  const rims = marked.filter(({ points }) => points.length > 2);
  // A rim stays the closed figure's own true circle, and is known by its height.
  const lines = closed.lines.map((line) => {
    const rim = line.curve && rims.find(({ points }) => Math.abs(points[0].z - line.points[0].z) < LEVEL);
    return rim ? { ...line, tone: rim.tone } : line;
  });
  return overlay(
    { ...closed, lines },
    {
      surfaces: shut.surfaces.filter(({ kind }) => kind === 'translucentPolygons'),
      lines: marked.filter((line) => !rims.includes(line)),
      dots: shut.dots.filter(isMarked),
      labels: shut.labels.filter(isMarked),
    },
  );
}
