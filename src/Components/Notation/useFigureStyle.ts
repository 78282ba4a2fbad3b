import type { FigureStyle } from '../../drawing/drawing';
import { useAppSelector } from '../../state/hooks';

/** How the user's settings say that figures are lettered and their hidden edges drawn. */
export const useFigureStyle = (): Pick<FigureStyle, 'labelStyle' | 'hiddenStyle'> =>
  useAppSelector((state) => state.records.settings);
