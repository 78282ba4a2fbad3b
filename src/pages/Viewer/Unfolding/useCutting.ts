import { useMemo, useState } from 'react';

import { lineAt } from '../../../drawing/tagAt';
import type { ScreenPoint, View } from '../../../drawing/View';
import type { Figure } from '../../../figure/types';
import type { Edge } from '../../../geometry/model/Polyhedron';
import type { Model } from '../../../geometry/model/types';
import { cutsLeft, hasNet, keyOf, otherCuts, staysWhole } from '../../../geometry/unfolding/cuts';
import { edgeTag } from '../../../geometry/unfolding/following';
import { netPlan } from '../../../geometry/unfolding/netPlan';
import { isFlatAt, openedBy, timeWhenOpened } from '../../../geometry/unfolding/opening';
import { polyhedronNet } from '../../../geometry/unfolding/polyhedronNet';
import { freedCount } from '../../../geometry/unfolding/swings';

/** Takes other cuts, and the time at which the new motion stands. Undefined is the default way of cutting. */
type Change = (cuts: string[] | undefined, progress: number, areAllMade: boolean) => void;

export type Cutting = NonNullable<ReturnType<typeof useCutting>>;

/** The user's own cuts of a polyhedron, and what can be done with them. Null for any other body. */
export function useCutting(model: Model, keys: readonly string[] | undefined, progress: number, change: Change) {
  const { body, pose } = model;
  const plan = useMemo(
    () => (keys && body.kind === 'polyhedron' ? netPlan(body, pose, keys) : null),
    [body, pose, keys],
  );
  const [motion, setMotion] = useState({ count: 0, autoPlay: false, from: 0 });
  // It has played, and must not start again when the page next makes a new player.
  if (motion.autoPlay && progress !== motion.from) setMotion({ ...motion, autoPlay: false });
  const [refused, setRefused] = useState<Edge | null>(null);
  if (body.kind !== 'polyhedron' || !hasNet(body)) return null;
  const own = plan?.isOwn ? plan : null;

  /** `autoPlay` is left out where the motion stays the same, and may run on. */
  const set = (cuts: readonly Edge[] | undefined, time: number, autoPlay?: boolean) => {
    setRefused(null);
    if (autoPlay !== undefined) setMotion({ count: motion.count + 1, autoPlay, from: time });
    change(cuts?.map(keyOf), time, !cuts || cutsLeft(body, cuts) === 0);
  };

  /** The faces that are open stay so, and those that have come free swing after them. */
  const recut = (cuts: readonly Edge[]) => {
    const [before, after] = [own?.swings.length ?? 0, freedCount(body, cuts)];
    if (after === before) return set(cuts, progress);
    const opened = after && (openedBy(progress) * before) / after;
    set(cuts, opened < 1 ? timeWhenOpened(opened) : 1, after > before);
  };

  return {
    own,
    /** The edge that was last tapped, if cutting it would part the surface. */
    refused: refused && body.edges.includes(refused) ? refused : null,
    motion,
    start: () => set([], 0, false),
    leave: () => set(undefined, own?.lie ? progress : 0, false),
    undo: () => recut(own?.cuts.slice(0, -1) ?? []),
    /** One flat net gives way to the next at once. Otherwise the new one is played. */
    shuffle() {
      const isFlat = isFlatAt(progress) && own?.lie !== null;
      set(otherCuts(body, (plan ?? netPlan(body, pose)).cuts, Math.random), isFlat ? 1 : 0, !isFlat);
    },
    /** Cuts the edge at the finger, or mends it if it is cut. */
    tap(finger: ScreenPoint, view: View, figure: Figure) {
      if (!own) return;
      // The closed solid is drawn as the plain figure, whose lines have no tags.
      const drawn = figure.surfaces[0].kind === 'polyhedron' ? polyhedronNet(model, own, []).at(0) : figure;
      const tag = lineAt(drawn, finger, view)?.tags[0];
      const edge = body.edges.find((each) => edgeTag(each) === tag);
      if (!edge) setRefused(null);
      else if (own.cuts.includes(edge)) recut(own.cuts.filter((each) => each !== edge));
      else if (staysWhole(body, [...own.cuts, edge])) recut([...own.cuts, edge]);
      else setRefused(edge);
    },
  };
}
