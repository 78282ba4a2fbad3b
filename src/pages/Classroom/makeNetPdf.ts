import type { TFunction } from 'i18next';

import { setRuns } from '../../Components/Notation/card/setRuns';
import { phraseRuns } from '../../Components/Notation/phraseRuns';
import { CAPTION_TOP, cutOutPage, onPage, PAGE_MARGIN, RULER_LENGTH } from '../../drawing/cutOut/cutOutPage';
import type { FlatNet } from '../../geometry/unfolding/flatNet';
import { type LabelStyle, number } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { toPdf } from '../../painters/pdf/toPdf';
import { colors } from '../../theme/theme';

const CAPTION_SIZE = 9;

const centimetres = (millimetres: number) => number(Number((millimetres / 10).toPrecision(6)));

/** The net's page with a caption that states its scale. */
export function makeNetPdf(net: FlatNet, t: TFunction, labelStyle: LabelStyle): Promise<Uint8Array> {
  const { picture, scale } = cutOutPage(net, labelStyle);
  const [left, top] = onPage({ x: PAGE_MARGIN, y: CAPTION_TOP });
  const caption = phrase('classroom.export.netCaption', { unit: centimetres(scale), ruler: centimetres(RULER_LENGTH) });
  const style = { size: CAPTION_SIZE, color: colors.ink, labelStyle };
  const { texts } = setRuns(phraseRuns(caption, t), picture.width - 2 * left, style);
  const placed = texts.map((text) => ({ ...text, x: left + text.x, y: top + text.y }));
  return toPdf({ ...picture, letterings: [...picture.letterings, ...placed] });
}
