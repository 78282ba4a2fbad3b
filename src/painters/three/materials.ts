import { DoubleSide, GLSL3, RawShaderMaterial, type IUniform, type Texture, type Vector3 } from 'three';

export interface Uniforms extends Record<string, IUniform> {
  /** The canvas's width and height in points, and its pixels to a point. */
  canvas: IUniform<Vector3>;
  atlas: IUniform<Texture>;
}

const PRELUDE = `
precision highp float;
uniform vec3 canvas;
vec4 onCanvas(vec2 point) {
  return vec4(point / canvas.xy * vec2(2.0, -2.0) + vec2(-1.0, 1.0), 0.0, 1.0);
}`;

/** Everything is painted in order, as Skia paints it, so no depth buffer is needed. */
const material = (uniforms: Uniforms, vertex: string, fragment: string) =>
  new RawShaderMaterial({
    uniforms,
    vertexShader: PRELUDE + vertex,
    fragmentShader: `${PRELUDE}\nout vec4 pixel;${fragment}`,
    glslVersion: GLSL3,
    transparent: true,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
  });

export const shadingMaterial = (uniforms: Uniforms) =>
  material(
    uniforms,
    `
in vec2 point;
in vec4 color;
out vec4 shade;
void main() {
  shade = color;
  gl_Position = onCanvas(point);
}`,
    `
in vec4 shade;
void main() {
  pixel = shade;
}`,
  );

/**
 * Paints marks, each one rectangle, with soft edges of their own: Android's GL view has no antialiasing.
 * A piece of line has `ends` x1, y1, x2, y2, `ink` r, g, b, half width, and `detail` dash, period, phase (period 0
 * if solid). A glyph has its rectangle as `ends`, a half width of 0, and its rectangle in the atlas as `detail`.
 */
export const markMaterial = (uniforms: Uniforms) =>
  material(
    uniforms,
    `
in vec2 corner;
in vec4 ends;
in vec4 ink;
in vec4 detail;
out vec2 place;
flat out vec4 pen;
flat out vec4 dash;
void main() {
  pen = ink;
  vec2 run = ends.zw - ends.xy;
  float span = length(run);
  dash = vec4(detail.xyz, span);
  if (ink.w == 0.0) {
    place = mix(detail.xy, detail.zw, corner);
    gl_Position = onCanvas(mix(ends.xy, ends.zw, corner));
  } else {
    float reach = ink.w + 1.0 / canvas.z;
    vec2 along = span > 0.0001 ? run / span : vec2(1.0, 0.0);
    place = mix(vec2(-reach), vec2(span + reach, reach), corner);
    gl_Position = onCanvas(ends.xy + along * place.x + vec2(-along.y, along.x) * place.y);
  }
}`,
    `
uniform sampler2D atlas;
in vec2 place;
flat in vec4 pen;
flat in vec4 dash;
void main() {
  float covered;
  if (pen.w == 0.0) {
    covered = textureLod(atlas, place / vec2(textureSize(atlas, 0)), 0.0).r;
  } else {
    float start = 0.0;
    float end = dash.w;
    if (dash.y > 0.0) {
      float nearest = floor((clamp(place.x, start, end) + dash.z - 0.5 * dash.x) / dash.y + 0.5) * dash.y - dash.z;
      start = max(start, nearest);
      end = min(end, nearest + dash.x);
    }
    float away = length(vec2(place.x - min(max(place.x, start), end), place.y));
    covered = start > end ? 0.0 : clamp((pen.w - away) * canvas.z + 0.5, 0.0, 1.0);
  }
  pixel = vec4(pen.rgb, covered);
}`,
  );
