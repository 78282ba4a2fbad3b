import { record, savedScene, sceneId, type Stored } from './storedRecords';

/** A saved classroom scene of the cube of edge 2, with these strokes. */
export function sceneWithInk(strokes: object[], changes: object = {}): Stored {
  const id = sceneId(1);
  const canvas = { width: 390, height: 700 };
  return {
    ...savedScene(1, { solidType: 'cube', params: { a: '2' }, camera: null, tool: 'classroom', ...changes }),
    ...record(`annotation/${id}`, { id, sceneId: id, strokes, canvas, camera: null, updatedAt: new Date(0) }),
  };
}

/** So many wavy strokes of 40 points each, scattered over that cube. */
export const wavyStrokes = (count: number) =>
  Array.from({ length: count }, (_, i) => ({
    color: '#1F5FA6',
    width: 0.03,
    points: Array.from({ length: 40 }, (__, k) =>
      [((i * 0.618) % 1) * 3 - 2 + k / 40, ((i * 0.755) % 1) * 6 - 3 + Math.sin(k / 3) / 9].map((at) => +at.toFixed(3)),
    ),
  }));
