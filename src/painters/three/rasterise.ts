import { ShapePath } from 'three';

const SCAN_LINES_PER_PIXEL = 4;
/** The straight pieces that stand for one curve of an outline. */
const CURVE_STEPS = 5;
const FULL = 255;

function contoursOf(path: string) {
  const shape = new ShapePath();
  for (const command of path.match(/[MLQC][^MLQCZ]+/g) ?? []) {
    const [a, b, c, d, e, f] = command.slice(1).trim().split(' ').map(Number);
    if (command[0] === 'M') shape.moveTo(a, b);
    else if (command[0] === 'L') shape.lineTo(a, b);
    else if (command[0] === 'Q') shape.quadraticCurveTo(a, b, c, d);
    else shape.bezierCurveTo(a, b, c, d, e, f);
  }
  return shape.subPaths.map((contour) => contour.getPoints(CURVE_STEPS));
}

export interface Patch {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Writes how much of each pixel a glyph's outline covers into a patch of a one-channel picture. A phone has no
 * canvas to draw text on. The outline is scaled, then its origin is moved to (originX, originY) of the patch.
 */
export function rasterise(
  path: string,
  [scale, originX, originY]: readonly [number, number, number],
  patch: Patch,
  pixels: Uint8Array,
  stride: number,
): void {
  const { width, height } = patch;
  // Each crossing of a scan line changes the coverage of all that lies to its right.
  const changes = new Float32Array(width * height);
  for (const contour of contoursOf(path)) {
    contour.forEach((from, i) => {
      const to = contour[(i + 1) % contour.length];
      const start = (from.y * scale + originY) * SCAN_LINES_PER_PIXEL - 0.5;
      const end = (to.y * scale + originY) * SCAN_LINES_PER_PIXEL - 0.5;
      const weight = (end > start ? FULL : -FULL) / SCAN_LINES_PER_PIXEL;
      for (let line = Math.ceil(Math.min(start, end)); line < Math.max(start, end); line++) {
        const x = (from.x + ((to.x - from.x) * (line - start)) / (end - start)) * scale + originX;
        const cell = Math.floor(line / SCAN_LINES_PER_PIXEL) * width + Math.floor(x);
        changes[cell] += weight * (1 - (x % 1));
        changes[cell + 1] += weight * (x % 1);
      }
    });
  }
  for (let row = 0; row < height; row++) {
    const target = (patch.y + row) * stride + patch.x;
    for (let column = 0, cell = row * width, covered = 0; column < width; column++) {
      covered += changes[cell++];
      const size = covered < 0 ? -covered : covered;
      pixels[target + column] = size > FULL ? FULL : size;
    }
  }
}
