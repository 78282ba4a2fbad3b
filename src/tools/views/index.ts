import * as z from 'zod/mini';

import { type Captions, drawThreeViews } from '../../drawing/threeViews/threeViews';
import { still } from '../../figure/compose';
import { modelFigure } from '../../geometry/model/modelFigure';
import { views } from '../../locales/zh/views';
import { glyphBox } from '../../notation/layoutBoxes';
import { phrase } from '../../notation/phrase';
import type { ToolDefinition } from '../types';

/** `turned`: the front is the way that the solid is looked at, and not its upright pose. */
const viewsState = z.object({ turned: z.boolean() });

export type ViewsState = z.infer<typeof viewsState>;

/** Set from the words whose outlines the glyph table was built with. */
const caption = (name: keyof Captions) => glyphBox(views.captions[name]);

export const viewsTool: ToolDefinition<ViewsState> = {
  read: (stored) => viewsState.parse(stored),
  initial: () => ({ turned: false }),
  present(solid, { turned }) {
    const captions = { front: caption('front'), left: caption('left'), top: caption('top'), solid: caption('solid') };
    return {
      animation: still(modelFigure(solid), solid.pose),
      flat: (camera, size, style) => drawThreeViews(solid, turned, captions, camera, size, style),
      report: {
        findings: [],
        notes: [phrase(turned ? 'views.turnedNote' : 'views.uprightNote'), phrase('views.rule'), phrase('views.lines')],
      },
    };
  },
};
