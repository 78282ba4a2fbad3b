import type { RefObject } from 'react';

import type { FigureAnimation } from '../../figure/types';
import type { Marking } from '../../geometry/model/marking';
import { withMarks } from '../../geometry/model/points';
import { makeSolid, type Solid } from '../../geometry/solids/registry';
import type { Sized } from '../../geometry/solids/types';
import { viewerAnimation, viewerTool } from '../../tools/viewer';
import type { StageHandle } from '../Stage/types';

/** Shows a solid in decimals while one of its givens slides, or with null the scene's own again. */
export type SizePreview = (solid: (Sized & { sliding: string }) | null) => void;

/** Draws a sliding solid straight onto a stage, as the page's own `animationOf` shows it. */
export function sizePreview(
  stage: RefObject<Pick<StageHandle, 'preview'> | null>,
  { marks, names }: Marking,
  animationOf: (solid: Solid, sliding: string) => FigureAnimation,
): SizePreview {
  return (sized) => {
    if (!sized) return stage.current?.preview(null);
    const solid = makeSolid(sized.kind, sized.sizes);
    // A frustum whose top has vanished lacks points that the scene's work may rest on.
    stage.current?.preview(
      sized.sizes[sized.sliding].isZero()
        ? viewerAnimation(solid, viewerTool.initial(solid))
        : animationOf(withMarks(solid, marks, names), sized.sliding),
    );
  };
}
