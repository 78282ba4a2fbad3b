import type { ProTool, Scene } from './scene';

/** What `tool` opens with when it is chosen from a scene. Nets and problems bring their own figures. */
export function carried(scene: Scene, tool: ProTool): Scene | undefined {
  if (tool === 'nets' || tool === 'problems') return undefined;
  if (tool === 'classroom') {
    // A pasted problem's values are its answers, so the class starts with them covered.
    const isQuestion = scene.problem && scene.tool === 'viewer';
    const state = isQuestion
      ? Object.assign({}, scene.toolState, { cover: { revealed: [], sizes: '' } })
      : scene.toolState;
    return scene.tool === tool ? scene : { ...scene, tool, toolState: { from: scene.tool, state } };
  }
  // The way the solid is turned goes along, but each tool frames its own figure.
  const turned = scene.progress === 0 && scene.tool !== 'nets' ? scene.camera : null;
  const camera: Scene['camera'] = turned && { ...turned, zoom: 1, pan: [0, 0], steered: false };
  return { ...scene, camera, progress: 0, tool, toolState: null };
}
