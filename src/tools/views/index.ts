import type { Captions } from '../../drawing/threeViews/Sheet';
import { STACK_POSE, stackAlone, stackFrame, stackSheet } from '../../drawing/threeViews/stackViews';
import { threeViews } from '../../drawing/threeViews/threeViews';
import { joinParts, still } from '../../figure/compose';
import { labelOf, modelFigure } from '../../geometry/model/modelFigure';
import type { ModelPoint } from '../../geometry/model/types';
import type { Solid } from '../../geometry/solids/registry';
import { aligned, extremesOf, viewsOf } from '../../geometry/stacks/fromViews';
import type { Heights } from '../../geometry/stacks/stack';
import { extremesReport, stackReport } from '../../geometry/stacks/stackReport';
import { views } from '../../locales/zh/views';
import { glyphBox } from '../../notation/layoutBoxes';
import { phrase } from '../../notation/phrase';
import type { Presentation, ToolDefinition } from '../types';
import { heightsIn, NO_CUBES, viewsIn, viewsState, type ViewsState } from './state';

/** Set from the words whose outlines the glyph table was built with. */
const caption = (name: keyof Captions) => glyphBox(views.captions[name]);
const CAPTIONS = { front: caption('front'), left: caption('left'), top: caption('top'), solid: caption('solid') };

/** The points that the user has made, and those that conditions name besides the solid's own. */
function ownPointsOf({ points, body, freedom, kind }: Solid): ModelPoint[] {
  const corners = body.kind === 'polyhedron' ? Object.keys(body.vertices) : kind.title.flat();
  return [...points.values()].filter(({ id, lettered, definition }) =>
    definition ? !('picked' in definition && definition.picked) : freedom && lettered && !corners.includes(id),
  );
}

function presentSolid(solid: Solid, { turned, dimensions }: ViewsState): Presentation {
  const { freedom } = solid;
  // Added lines and planes stay off the sheet, where they would be read as edges.
  const points = ownPointsOf(solid).map((point) => labelOf(point, 'helper'));
  const notes = [
    dimensions ? phrase('views.guides') : phrase(turned ? 'views.turnedNote' : 'views.uprightNote'),
    dimensions && freedom?.assumed,
    dimensions && freedom && freedom.others().length > 0 && phrase('views.onlyFixed'),
    points.length > 0 && phrase('views.ownPoints'),
    Boolean(solid.joins?.length) && phrase('views.noOwnLines'),
    phrase('views.rule'),
    phrase('views.lines'),
  ];
  return {
    animation: still(modelFigure(solid), solid.pose),
    flat: threeViews(solid, CAPTIONS, turned, dimensions, points),
    report: { findings: [], notes: notes.flatMap((note) => note || []) },
  };
}

/** A stack is always drawn by `flat`. The camera takes only its frame and pose from the animation. */
const framing = (heights: Heights) => ({
  animation: still({ ...joinParts(), frame: stackFrame(heights) }, STACK_POSE),
  ownFigure: 'stacks.name' as const,
});

function presentBuilt(state: ViewsState): Presentation {
  const heights = heightsIn(state);
  return {
    ...framing(heights),
    flat: state.alone ? stackAlone(heights) : stackSheet(viewsOf(heights), heights, CAPTIONS, state.dimensions),
    report: { given: phrase('stacks.given.built'), ...stackReport(heights) },
  };
}

function presentFromViews(state: ViewsState): Presentation {
  const drawn = aligned(viewsIn(state));
  const given = phrase('stacks.given.fromViews');
  const onlyViews = stackSheet(drawn, null, CAPTIONS);
  const found = extremesOf(drawn);
  if (!found.ok) {
    const { error, reason } = found;
    const said = error === 'misfit' ? { headline: phrase('stacks.noStack'), notes: [reason] } : { headline: reason };
    return { ...framing(NO_CUBES), flat: onlyViews, report: { given, findings: [], ...said } };
  }
  const heights = found.value[state.extreme ?? 'fewest'];
  return {
    ...framing(heights),
    flat: state.alone ? stackAlone(heights) : stackSheet(drawn, heights, CAPTIONS),
    flatUnanswered: onlyViews,
    report: { given, ...extremesReport(found.value) },
  };
}

export const viewsTool: ToolDefinition<ViewsState> = {
  read: (stored) => viewsState.parse(stored),
  initial: () => ({ turned: false }),
  present(solid, state) {
    if (!state.cubes) return presentSolid(solid, state);
    return state.cubes === 'built' ? presentBuilt(state) : presentFromViews(state);
  },
};
