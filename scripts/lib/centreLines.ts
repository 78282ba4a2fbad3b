/** Finds the centre lines of the strokes in a square picture whose border is blank. */

export type Polyline = [x: number, y: number][];

/** In pixels: a side branch shorter than this is an artefact of a corner, and a line may stray this far from its pixels. */
const SPUR = 5;
const TOLERANCE = 1.5;

/** Guo and Hall's thinning: peels the ink from two sides in turn, until each stroke is one pixel wide. */
function thinned(ink: Uint8Array, side: number): number[] {
  let pixels = [...ink.keys()].filter((at) => ink[at]);
  for (let pass = 0, idle = 0; idle < 2; pass++) {
    const peeled = pixels.filter((at) => {
      const [n, ne, e, se] = [ink[at - side], ink[at - side + 1], ink[at + 1], ink[at + side + 1]];
      const [s, sw, w, nw] = [ink[at + side], ink[at + side - 1], ink[at - 1], ink[at - side - 1]];
      const groups = (~n & (ne | e)) + (~e & (se | s)) + (~s & (sw | w)) + (~w & (nw | n));
      const around = Math.min((nw | n) + (ne | e) + (se | s) + (sw | w), (n | ne) + (e | se) + (s | sw) + (w | nw));
      const sheltered = pass % 2 ? (n | ne | ~se) & e : (s | sw | ~nw) & w;
      return groups === 1 && around >= 2 && around <= 3 && !sheltered;
    });
    for (const at of peeled) ink[at] = 0;
    pixels = pixels.filter((at) => ink[at]);
    idle = peeled.length > 0 ? 0 : idle + 1;
  }
  return pixels;
}

/** The runs of pixels from one end or junction to the next, and the closed rings. */
function runsOf(pixels: number[], ink: Uint8Array, side: number): number[][] {
  const neighboursOf = (at: number) => [
    ...[at - 1, at + 1, at - side, at + side].filter((next) => ink[next]),
    ...[-1, 1].flatMap((dx) =>
      [-side, side].flatMap((dy) => (ink[at + dx + dy] && !ink[at + dx] && !ink[at + dy] ? at + dx + dy : [])),
    ),
  ];
  const degree = (at: number) => neighboursOf(at).length;
  const unwalked = new Map(pixels.map((at) => [at, new Set(neighboursOf(at))]));
  const runs: number[][] = [];
  for (const start of [...pixels.filter((at) => degree(at) !== 2), ...pixels]) {
    while (unwalked.get(start)!.size > 0) {
      const run = [start];
      let at = start;
      do {
        const [next] = unwalked.get(at)!;
        unwalked.get(at)!.delete(next);
        unwalked.get(next)!.delete(at);
        run.push((at = next));
      } while (at !== start && degree(at) === 2);
      const [least, most] = [degree(start), degree(at)].sort();
      if (least > 1 || most < 3 || run.length >= SPUR) runs.push(run);
    }
  }
  return [...runs, ...pixels.filter((at) => degree(at) === 0).map((at) => [at, at])];
}

/** Douglas and Peucker's simplification. */
function simplified(line: Polyline): Polyline {
  const [[x1, y1], [x2, y2]] = [line[0], line.at(-1)!];
  const [dx, dy] = [x2 - x1, y2 - y1];
  const gaps = line.map(([x, y]) => {
    const share = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy || 1)));
    return Math.hypot(x1 + share * dx - x, y1 + share * dy - y);
  });
  const farthest = gaps.indexOf(Math.max(...gaps));
  if (gaps[farthest] <= TOLERANCE) return [line[0], line.at(-1)!];
  return [...simplified(line.slice(0, farthest + 1)), ...simplified(line.slice(farthest)).slice(1)];
}

/** Joins the lines that run straight on through a junction. */
function joined(lines: Polyline[]): Polyline[] {
  const bothWays = (line: Polyline) => [line, [...line].reverse()];
  for (const [i, first] of lines.entries()) {
    for (const second of lines.slice(i + 1)) {
      for (const a of bothWays(first)) {
        const b = bothWays(second).find(([[x, y]]) => x === a.at(-1)![0] && y === a.at(-1)![1]);
        if (!b || simplified([a.at(-2)!, b[0], b[1]]).length > 2) continue;
        const others = lines.filter((line) => line !== first && line !== second);
        return joined([[...a.slice(0, -1), ...b.slice(1)], ...others]);
      }
    }
  }
  return lines;
}

/** `ink` holds 0 or 1 for each pixel, row by row, and is used up. */
export function centreLines(ink: Uint8Array, side: number): Polyline[] {
  const runs = runsOf(thinned(ink, side), ink, side);
  return joined(runs.map((run) => simplified(run.map((at) => [at % side, Math.floor(at / side)]))));
}
