import { Group, Vector3 } from 'three';
import { channelsOf } from '../../drawing/color';
import type { Drawing, Lettering, Stroke } from '../../drawing/drawing';
import { GlyphAtlas } from './GlyphAtlas';
import { MarkLayer, ShadingLayer } from './layers';
import { markMaterial, shadingMaterial, type Uniforms } from './materials';

function addStroke(marks: number[], { points, color, width, dash }: Stroke): void {
  const { r, g, b } = channelsOf(color);
  const on = dash ? dash.on : 0;
  const period = dash ? dash.on + dash.off : 0;
  let phase = dash ? dash.phase : 0;
  for (let i = 2; i < points.length; i += 2) {
    const x1 = points[i - 2];
    const y1 = points[i - 1];
    const x2 = points[i];
    const y2 = points[i + 1];
    marks.push(x1, y1, x2, y2, r, g, b, width / 2, on, period, phase, 0);
    if (dash) phase += Math.sqrt((x2 - x1) * (x2 - x1) + (y2 - y1) * (y2 - y1));
  }
}

/** Paints drawings on a GL canvas in two calls: the shaded triangles, then every line, dot and glyph. */
export class ThreePainter {
  readonly group = new Group();
  private readonly atlas = new GlyphAtlas();
  private readonly uniforms: Uniforms = { canvas: { value: new Vector3() }, atlas: { value: this.atlas.texture } };
  private readonly shading = new ShadingLayer(shadingMaterial(this.uniforms));
  private readonly marks = new MarkLayer(markMaterial(this.uniforms));

  constructor() {
    this.group.matrixAutoUpdate = false;
    this.group.add(this.shading, this.marks);
  }

  paint(drawing: Drawing, pixelRatio: number): void {
    const marks: number[] = [];
    for (const stroke of drawing.strokes) addStroke(marks, stroke);
    for (const { x, y, radius, color } of drawing.spots) {
      addStroke(marks, { points: [x, y, x, y], color, width: 2 * radius, dash: null });
    }
    for (const lettering of drawing.letterings) this.addLettering(marks, lettering, pixelRatio);
    this.uniforms.canvas.value.set(drawing.width, drawing.height, pixelRatio);
    this.uniforms.atlas.value = this.atlas.texture;
    this.shading.show(drawing.shading);
    this.marks.show(marks);
  }

  release(): void {
    this.shading.release();
    this.marks.release();
    this.atlas.texture.dispose();
  }

  private addLettering(marks: number[], { box, x, y, size, color }: Lettering, pixelRatio: number): void {
    const { r, g, b } = channelsOf(color);
    for (const glyph of box.glyphs) {
      const across = size * glyph.scaleX;
      const down = size * glyph.scaleY;
      const left = x + glyph.x * size;
      const baseline = y + glyph.y * size;
      const { ems, pixels } = this.atlas.pictureOf(glyph.id, across * pixelRatio);
      marks.push(left + ems[0] * across, baseline + ems[1] * down, left + ems[2] * across, baseline + ems[3] * down);
      marks.push(r, g, b, 0, pixels[0], pixels[1], pixels[2], pixels[3]);
    }
    for (const { x1, y1, x2, y2, thickness } of box.rules) {
      const points = [x + x1 * size, y + y1 * size, x + x2 * size, y + y2 * size];
      addStroke(marks, { points, color, width: thickness * size, dash: null });
    }
  }
}
