import type { Shading } from './drawing';
import type { Picture } from './picture';

const BLACK = '#000000';
/** A tint in black looks darker than in colour, and is this much thinner. */
const GREY = 0.6;

/** Faces are left white. What is translucent, such as a section, becomes grey. */
function tintsOf({ points, colors, indices }: Shading): Shading {
  const corners = indices.filter((corner) => colors[4 * corner + 3] < 1);
  return {
    points: corners.flatMap((corner) => points.slice(2 * corner, 2 * corner + 2)),
    colors: corners.flatMap((corner) => [0, 0, 0, GREY * colors[4 * corner + 3]]),
    indices: corners.map((_, i) => i),
  };
}

/** As a textbook's exercise prints it. */
export function inBlackAndWhite(picture: Picture): Picture {
  const black = <Part extends { color: string }>(part: Part) => ({ ...part, color: BLACK });
  return {
    ...picture,
    shading: tintsOf(picture.shading),
    strokes: picture.strokes.map(black),
    spots: picture.spots.map(black),
    letterings: picture.letterings.map(black),
  };
}
