/** A closed or open line painted on a square: x to the right and y down from the square's middle, in edges. */
export type Outline = (readonly [x: number, y: number])[];

/** The lines painted on one square. */
export type FaceMark = Outline[];

function polygon(corners: number, radius: number, turn = 0, [x, y] = [0, 0]): Outline {
  return Array.from({ length: corners + 1 }, (_, i) => {
    const angle = (2 * Math.PI * (i + turn)) / corners;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  });
}

/** A circle, a triangle and a diamond, which tell the pairs of opposite faces apart without their colours. */
export const PAIR_MARKS: FaceMark[] = [[polygon(24, 0.19)], [polygon(3, 0.24, 0, [0, 0.04])], [polygon(4, 0.23)]];

/** Two strokes, each across a square's diagonal. */
export const CROSS: FaceMark = [0.5, 1.5].map((turn) => polygon(2, 0.24, turn / 2).slice(0, 2));

/** The places of a die's spots in a grid of three by three, counted in rows. */
const PIPS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8], [0, 2, 3, 5, 6, 8]];
const PIP_SPACING = 0.24;

/** The face of a die with one to six spots. */
export const pipsMark = (count: number): FaceMark =>
  PIPS[count - 1].map((place) =>
    polygon(12, 0.075, 0, [((place % 3) - 1) * PIP_SPACING, (Math.floor(place / 3) - 1) * PIP_SPACING]),
  );
