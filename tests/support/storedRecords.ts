/** Stored records written out by hand, as keys and their text, for tests and benchmarks to start from. */
export type Stored = Record<string, string>;

const THEN = '2027-01-01T08:00:00.000Z';

export const record = (key: string, data: unknown, format = 1): Stored => ({ [key]: JSON.stringify({ format, data }) });

export const PRO_OWNED = record('entitlement/current', {
  proActive: true,
  source: 'purchase',
  lastVerifiedAt: THEN,
  cachedUntil: THEN,
});

export const trial = (toolId: string, state: 'inUse' | 'used'): Stored =>
  record(`trialUse/${toolId}`, { toolId, state, startedAt: THEN });

/** A higher number is a newer scene. */
export const sceneId = (number: number) => `01900000-0000-7000-8000-${String(number).padStart(12, '0')}`;

export const sceneData = (number: number, changes: object = {}) => ({
  id: sceneId(number),
  name: `场景 ${number}`,
  solidType: 'cuboid',
  params: { a: String(1 + (number % 90)), b: '2√3', c: '3/2' },
  marks: [],
  names: {},
  camera: {
    orientation: [-0.5, 0.1, 0.14, 0.8487637],
    zoom: 1,
    pan: [0, 0],
    projection: 'orthographic',
    steered: false,
  },
  progress: 0,
  showLabels: true,
  tool: 'viewer',
  toolState: null,
  thumbnailPath: `thumbnails/${sceneId(number)}.png`,
  createdAt: THEN,
  updatedAt: THEN,
  ...changes,
});

export const savedScene = (number: number, changes: object = {}): Stored =>
  record(`scene/${sceneId(number)}`, sceneData(number, changes));

export const savedScenes = (count: number): Stored =>
  Object.assign({}, ...Array.from({ length: count }, (_, index) => savedScene(index + 1)));
