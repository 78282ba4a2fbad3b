import { MathUtils, Vector3 } from 'three';

import { viewFrom } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { foldAnimation } from '../../geometry/conditions/foldAnimation';
import { modelFigure } from '../../geometry/model/modelFigure';
import { awayIn } from '../../geometry/space/towardEye';
import { phrase } from '../../notation/phrase';
import { type BuiltSolid, isBuilt, solutionOf } from '../../state/built';
import { type Presentation, presentWhole, type ToolDefinition } from '../types';
import { viewerAnimation, type ViewerState, viewerTool } from '../viewer';
import { withoutValues } from '../viewer/cover';
import { withPassengers } from './foldPassengers';
import { cardOf } from './values';

/** The share of a fold's motion in which the camera moves from the solid's frame to the sheet's. */
const REFRAMING = 0.3;

/** The figure's unfolding. A folded one opens along its crease, so like any other it is closed at t = 0. */
export function builderAnimation(solid: BuiltSolid, state: ViewerState): FigureAnimation {
  const fold = foldAnimation(solutionOf(solid.built), solid.names);
  if (!fold?.motion) return viewerAnimation(solid, state);
  const closed = modelFigure(solid);
  const carrying = withPassengers(fold, solid);
  const fromAbove = viewFrom(new Vector3(0, 0, 1), awayIn(solid.pose));
  return {
    pose: solid.pose,
    motion: { seconds: fold.motion.seconds, endView: fromAbove },
    at(t) {
      if (t === 0) return closed;
      const figure = carrying.at(1 - t);
      const [from, to, share] = [closed.frame, figure.frame, MathUtils.smoothstep(t, 0, REFRAMING)];
      return {
        ...figure,
        frame: {
          center: from.center.clone().lerp(to.center, share),
          radius: MathUtils.lerp(from.radius, to.radius, share),
        },
      };
    },
  };
}

function presentBuilt(solid: BuiltSolid, state: ViewerState): Presentation {
  if (state.cover) return { animation: withoutValues(builderAnimation(solid, state)), report: { findings: [] } };
  const { findings, notes } = cardOf(solid);
  const hasOthers = solutionOf(solid.built).alternatives().length > 1;
  return {
    animation: builderAnimation(solid, state),
    report: { findings, notes: hasOthers ? [phrase('builder.oneOfSeveral'), ...notes] : notes },
  };
}

/** The viewer, for figures from conditions as well. */
export const builderTool: ToolDefinition<ViewerState> = {
  ...viewerTool,
  present: (solid, state) => (isBuilt(solid) ? presentBuilt(solid, state) : viewerTool.present(solid, state)),
  whole: (solid, state) =>
    isBuilt(solid) ? presentBuilt(solid, { ...state, cover: undefined }) : presentWhole(viewerTool, solid, state),
};
