import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import type { Board } from '../../Components/Ink/Board';
import { COLUMN_WIDTH, drawCard } from '../../Components/Notation/card/drawCard';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { inBlackAndWhite } from '../../drawing/blackAndWhite';
import { cropped, isOutlined, overCard, type Picture } from '../../drawing/picture';
import type { CanvasSize } from '../../drawing/View';
import type { FlatNet } from '../../geometry/unfolding/flatNet';
import { paintInk } from '../../painters/skia/paintInk';
import { pixelsOf } from '../../painters/skia/raster';
import { toSvg } from '../../painters/svg/toSvg';
import { makeGif } from '../../services/exports/makeGif';
import { type Card, exportPixels, makePng } from '../../services/exports/makePng';
import { colors } from '../../theme/theme';
import type { Presentation, SceneReport } from '../../tools/types';
import type { CanvasHandle } from './Canvas';
import type { CardShotHandle } from './CardShot';
import type { Maker } from './useExport';

/** Around a worksheet's figure, in points. */
const MARGIN = 3;
/** Pixels to the point: about 600 to the inch for a figure that is printed 5 cm wide. */
const WORKSHEET_SCALE = 4;

interface Sources {
  /** What is said of the figure on screen. */
  report: SceneReport;
  /** The scene with nothing held back. */
  whole: Presentation;
  board: Board;
  canvas: RefObject<CanvasHandle | null>;
  cardShot: RefObject<CardShotHandle | null>;
}

/** What makes each kind of file. */
export function useMakers({ report, whole, board, canvas, cardShot }: Sources) {
  const { t } = useTranslation();
  const { labelStyle } = useFigureStyle();

  /** Only the system has a font for a character that the app's lacks, so such a card is laid out by it and captured. */
  const inPixels = async (card: Picture, of: SceneReport, pixels: CanvasSize): Promise<Card> =>
    isOutlined(card) ? card : cardShot.current!.capture(of, pixels, pixels.width / card.width / PixelRatio.get());

  function worksheet(withAnswers: boolean) {
    const drawing = inBlackAndWhite(canvas.current!.worksheet(withAnswers ? whole : null));
    const figure = cropped(drawing, MARGIN, withAnswers ? COLUMN_WIDTH : 0);
    return { figure, card: withAnswers ? inBlackAndWhite(drawCard(whole.report, figure.width, t, labelStyle)) : null };
  }

  return {
    png:
      (factor: number, withCard: boolean): Maker =>
      async () => {
        const shown = canvas.current!.drawing()!;
        const pixels = exportPixels(shown, PixelRatio.get(), factor);
        const card = withCard ? await inPixels(drawCard(report, shown.width, t, labelStyle), report, pixels) : null;
        return makePng(shown, pixels, card, (page) => paintInk(page, board.strokes, shown.view));
      },
    gif: (): Maker => (signal, onProgress) =>
      makeGif(canvas.current!.gifSource(), board.snapshot(), signal, onProgress),
    worksheetPng:
      (withAnswers: boolean): Maker =>
      async () => {
        const { figure, card } = worksheet(withAnswers);
        const pixels = pixelsOf(figure, WORKSHEET_SCALE);
        return makePng(figure, pixels, card && (await inPixels(card, whole.report, pixels)));
      },
    netPdf:
      (net: FlatNet): Maker =>
      async () =>
        (await import('./makeNetPdf')).makeNetPdf(net, t, labelStyle),
    worksheetSvg:
      (withAnswers: boolean): Maker =>
      async () => {
        const { figure, card } = worksheet(withAnswers);
        return new TextEncoder().encode(toSvg(card ? overCard(figure, card) : figure, colors.white));
      },
  };
}
