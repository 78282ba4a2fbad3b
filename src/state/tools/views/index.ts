import * as z from 'zod/mini';
import { drawThreeViews, type Captions } from '../../../drawing/threeViews/threeViews';
import { still } from '../../../figure/compose';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import { views } from '../../../locales/zh/views';
import { glyphBox } from '../../../notation/layoutBoxes';
import { phrase } from '../../../notation/phrase';
import type { ToolModel } from '../types';

/** `turned`: the front is the way that the solid is looked at, and not its upright pose. */
const viewsState = z.object({ turned: z.boolean() });

export type ViewsState = z.infer<typeof viewsState>;

/** Set from the words whose outlines the glyph table was built with. */
const caption = (name: keyof Captions) => glyphBox(views.captions[name]);

export const viewsModel: ToolModel<ViewsState> = {
  read: (stored) => viewsState.parse(stored),
  initial: () => ({ turned: false }),
  present(solid, { turned }) {
    const captions = { front: caption('front'), left: caption('left'), top: caption('top'), solid: caption('solid') };
    return {
      animation: still(solidFigure(solid), solid.kind.pose),
      flat: (camera, size, style) => drawThreeViews(solid, turned, captions, camera, size, style),
      report: {
        findings: [],
        notes: [phrase(turned ? 'views.turnedNote' : 'views.uprightNote'), phrase('views.rule'), phrase('views.lines')],
      },
    };
  },
};
