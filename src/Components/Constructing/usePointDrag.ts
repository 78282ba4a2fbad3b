import { type RefObject, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ScreenPoint, View } from '../../drawing/View';
import { still } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { freeIds } from '../../geometry/model/constructing';
import { figureWhileDragging } from '../../geometry/model/dragging';
import type { Mark, Model, PointMark } from '../../geometry/model/types';
import type { Drag, StageHandle } from '../Stage/types';
import { follower, pointUnder } from './targets';

interface Options {
  model: Model;
  marks: readonly Mark[];
  animation: FigureAnimation;
  stage: RefObject<StageHandle | null>;
  onRest(marks: Mark[]): void;
}

/** Lets a finger drag the free points. The stage follows it without React, which hears of the start and the end. */
export function usePointDrag({ model, marks, animation, stage, onRest }: Options) {
  const [dragging, setDragging] = useState(false);

  function onGrab(point: ScreenPoint, grabbedIn: View): Drag | null {
    const free = freeIds(marks).flatMap((id) => model.points.get(id) ?? []);
    const id = pointUnder(free, point, grabbedIn);
    const start = marks.find((mark): mark is PointMark => mark.id === id);
    if (!start) return null;
    const follow = follower(model, start);
    const figureAt = figureWhileDragging(model, marks, start);
    const { frame } = animation.at(0);
    let reached = start;
    setDragging(true);
    return {
      move(finger, view) {
        const moved = follow(finger, view);
        if (shallowEqual(moved, reached)) return;
        reached = moved;
        stage.current?.preview(still({ ...figureAt(moved), frame }, animation.pose));
      },
      end() {
        setDragging(false);
        onRest(marks.map((mark) => (mark === start ? reached : mark)));
      },
    };
  }

  return { dragging, onGrab };
}
