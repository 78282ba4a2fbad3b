import * as z from 'zod/mini';
import { drawThreeViews, type Captions } from '../../figure/threeViews/threeViews';
import { still } from '../../geometry/figure/compose';
import { solidFigure } from '../../geometry/solids/solidFigure';
import { views } from '../../locales/zh/views';
import type { MathBox } from '../../notation/box';
import { GLYPHS } from '../../notation/glyphs';
import { phrase } from '../../notation/phrase';
import type { ToolModel } from './types';

/** `turned`: the front is the way that the solid is looked at, and not its upright pose. */
const viewsState = z.object({ turned: z.boolean() });

export type ViewsState = z.infer<typeof viewsState>;

/** Set from the words whose outlines the glyph table was built with. */
function caption(name: keyof Captions): MathBox {
  const box: MathBox = { width: 0, ascent: 0, descent: 0, glyphs: [], rules: [] };
  for (const id of views.captions[name]) {
    box.glyphs.push({ id, x: box.width, y: 0, scaleX: 1, scaleY: 1 });
    box.width += GLYPHS[id].advance;
    box.ascent = Math.max(box.ascent, GLYPHS[id].ascent);
    box.descent = Math.max(box.descent, GLYPHS[id].descent);
  }
  return box;
}

export const viewsModel: ToolModel<ViewsState> = {
  read: (stored) => viewsState.parse(stored),
  initial: () => ({ turned: false }),
  present(solid, { turned }) {
    const captions = { front: caption('front'), left: caption('left'), top: caption('top'), solid: caption('solid') };
    return {
      show: still(solidFigure(solid), solid.kind.pose),
      flat: (camera, size, style) => drawThreeViews(solid, turned, captions, camera, size, style),
      report: {
        findings: [],
        notes: [phrase(turned ? 'views.turnedNote' : 'views.uprightNote'), phrase('views.rule'), phrase('views.lines')],
      },
    };
  },
};
