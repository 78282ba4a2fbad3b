import * as z from 'zod/mini';

import { MAX_ZOOM, MIN_ZOOM } from '../../drawing/camera';
import { conditionsSchema, seedSchema } from '../../geometry/conditions/schema';
import { letterSchema, markSchema } from '../../geometry/model/schema';
import { SOLID_TYPES } from '../../geometry/solids/registry';
import { readParams } from '../../reading/readSolid';
import { type Migration, Table, timestamp } from '../../services/storage/records';
import { PRO_TOOLS } from '../scene';
import { fromFormat1 } from './format1';

export const NAME_LIMIT = 60;

/** Counts characters as Unicode does, so that 𠮷 is one and not two. */
export const nameLength = (name: string): number => Array.from(name).length;

export function nameFault(name: string): 'empty' | 'tooLong' | null {
  if (name.trim() === '') return 'empty';
  return nameLength(name) > NAME_LIMIT ? 'tooLong' : null;
}

const pair = z.tuple([z.number(), z.number()]);
const positive = z.number().check(z.positive());

const camera = z.object({
  orientation: z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .check(z.refine((quaternion) => Math.abs(Math.hypot(...quaternion) - 1) < 1e-3)),
  zoom: z.number().check(z.gte(MIN_ZOOM), z.lte(MAX_ZOOM)),
  pan: pair,
  projection: z.enum(['orthographic', 'oblique']),
  steered: z.boolean(),
});

const savedScene = z
  .object({
    id: z.uuid(),
    name: z.string().check(z.refine((name) => nameFault(name) === null)),
    solidType: z.enum(SOLID_TYPES),
    params: z.record(z.string(), z.string()),
    built: z.optional(z.object({ conditions: conditionsSchema, seed: seedSchema })),
    problem: z.optional(z.object({ text: z.string(), setAside: z.array(z.string()), part: z.optional(z.int()) })),
    marks: z.array(markSchema),
    names: z.record(z.string(), letterSchema),
    camera: z.nullable(camera),
    progress: z.number().check(z.gte(0), z.lte(1)),
    showLabels: z.boolean(),
    tool: z.enum(['viewer', ...PRO_TOOLS]),
    /** The tool's own schema checks this when the scene is opened. */
    toolState: z.unknown(),
    thumbnailPath: z.string().check(z.regex(/^thumbnails\/[\w-]+\.png$/)),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .check(z.refine(({ solidType, params }) => readParams(solidType, params).ok));

export type SavedScene = z.infer<typeof savedScene>;

const SCENE_MIGRATIONS: Migration[] = [fromFormat1];

export const scenes = new Table('scene', savedScene, ({ id }) => id, SCENE_MIGRATIONS);

const sceneName = z.object({ id: z.string(), name: z.string() });

/** The same records for their names alone, which are much quicker to check. */
export const sceneNames: Pick<Table<z.infer<typeof sceneName>>, 'readMany'> = new Table(
  'scene',
  sceneName,
  ({ id }) => id,
  // No migration changes a name.
  SCENE_MIGRATIONS.map(() => (data) => data),
);

const annotation = z.object({
  id: z.uuid(),
  sceneId: z.uuid(),
  strokes: z.array(z.object({ color: z.string(), width: positive, points: z.array(pair).check(z.minLength(1)) })),
  canvas: z.object({ width: positive, height: positive }),
  camera: z.nullable(camera),
  updatedAt: timestamp,
});

/** A scene has at most one annotation, which is kept under the scene's id. */
export const annotations = new Table('annotation', annotation, ({ sceneId }) => sceneId);
