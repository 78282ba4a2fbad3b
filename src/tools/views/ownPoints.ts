/** Added points on a sheet of three views. Added lines and planes stay off it, where they would be read as edges. */
import { Matrix4, Quaternion } from 'three';

import { homeCamera } from '../../drawing/camera';
import { placeLabels } from '../../drawing/labels/placeLabels';
import { type Captions, drawingOf, type Marks, Sheet, SIDES } from '../../drawing/threeViews/Sheet';
import type { View } from '../../drawing/View';
import { labelOf, modelFigure } from '../../geometry/model/modelFigure';
import { withoutMarks } from '../../geometry/model/points';
import type { ModelPoint } from '../../geometry/model/types';
import type { Solid } from '../../geometry/solids/registry';
import { figureSize, tones } from '../../theme/theme';
import type { FlatFigure } from '../types';

/** The points that the user has made, and those that conditions name besides the solid's own. */
export function ownPointsOf({ points, body, freedom, kind }: Solid): ModelPoint[] {
  const corners = body.kind === 'polyhedron' ? Object.keys(body.vertices) : kind.title.flat();
  return [...points.values()].filter(({ id, lettered, definition }) =>
    definition ? !('picked' in definition && definition.picked) : freedom && lettered && !corners.includes(id),
  );
}

/** The three views of a sheet, from the view of the whole. */
function viewsOn(sheet: Sheet, { right, up, towardEye, center, scale }: View): View[] {
  const front = new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(right, up, towardEye)).invert();
  const radius = sheet.views(front, { center, radius: 1 }).whole.scale / scale;
  const views = sheet.views(front, { center, radius });
  return SIDES.map((side) => views[side]);
}

/** A solid's sheet with each of its own points as a blue, lettered dot in every view. */
export function withOwnPoints(plain: FlatFigure, solid: Solid, captions: Captions, dimensions = false): FlatFigure {
  const all = ownPointsOf(solid).map((point) => labelOf(point, 'helper'));
  if (all.length === 0) return plain;
  const figure = modelFigure(withoutMarks(solid));

  return (camera, size, style) => {
    const drawn = plain(camera, size, style);
    const sheet = new Sheet(camera ?? homeCamera(solid.pose), size, captions, dimensions);
    const lettered = { ...style, showLabels: true, emphasis: sheet.em / figureSize.name };
    const dot = { radius: figureSize.dot * style.emphasis, color: tones.helper.color };

    function marksIn(view: View, cell: number): Marks {
      // A point far out on an extension would seem to belong to the next view.
      const labels = all
        .filter(
          ({ at }) =>
            Math.max(Math.abs(view.x(at) - view.origin.x), Math.abs(view.y(at) - view.origin.y)) < sheet.cell / 2,
        )
        .map((label) => ({ ...label, id: `${label.id}-${cell}` }));
      const spots = labels.map(({ at }) => ({ ...view.project(at), ...dot }));
      const letterings = placeLabels({ ...figure, labels }, { strokes: drawn.strokes, spots }, view, size, lettered);
      return { spots, letterings, strokes: letterings.flatMap(({ leader }) => leader ?? []) };
    }

    const views = [...viewsOn(sheet, drawn.view), ...(dimensions ? [] : [sheet.corner(figure.frame)])];
    return { ...drawn, ...drawingOf(size, drawn.view, [drawn, ...views.map(marksIn)]) };
  };
}
