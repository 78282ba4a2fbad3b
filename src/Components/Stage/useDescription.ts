import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { drawAnimation } from '../../drawing/drawFigure';
import { points } from '../../notation/expr';
import { plainText } from '../../notation/plainText';
import type { StageSettings } from './types';

const NOMINAL_SIZE = { width: 400, height: 400 };

/** What a screen reader says of the figure at rest: what it is, and which of its edges and rims are hidden. */
export function useDescription(name: string, { animation, flat, camera, playhead, style }: StageSettings): string {
  const { t } = useTranslation();
  const time = animation.motion ? (playhead?.value ?? 0) : 0;
  return useMemo(() => {
    if (flat) return name;
    const { hiddenNames } = drawAnimation(animation, camera, time, NOMINAL_SIZE, { ...style, showLabels: false });
    const written = (ends: readonly string[]) => plainText(points(...ends), style.labelStyle);
    const listed = (length: number) =>
      [...new Set(hiddenNames.filter((ends) => ends.length === length).map(written))]
        .sort()
        .join(t('figure.separator'));
    const [edges, circles] = [listed(2), listed(1)];
    const how = t(`figure.drawn.${style.hiddenStyle}`);
    if (edges) return t('figure.withHiddenEdges', { name, edges, how });
    return circles ? t('figure.withHiddenArcs', { name, circles, how }) : t('figure.plain', { name });
  }, [name, animation, flat, camera, time, style, t]);
}
