import type { Camera } from '../../drawing/camera';
import { drawAnimation } from '../../drawing/drawFigure';
import type { Drawing, FigureStyle } from '../../drawing/drawing';
import { withNamesOnly } from '../../tools/classroom/lesson';
import type { Presentation } from '../../tools/types';

/** A worksheet's figure is drawn on this canvas and then cropped, so it is the same from every device. */
const CANVAS = { width: 360, height: 360 };

/** The whole figure at time t, turned as on screen, with a page's lines and letters. */
export function worksheetOf(
  { animation, flat, flatUnanswered }: Omit<Presentation, 'report'>,
  camera: Camera | null,
  t: number,
  screenStyle: FigureStyle,
  withAnswers: boolean,
): Drawing {
  const whole: Camera | null = camera && { ...camera, zoom: 1, pan: [0, 0] };
  const style = { ...screenStyle, emphasis: 1 };
  const sheet = withAnswers ? flat : (flatUnanswered ?? flat);
  if (sheet) return sheet(whole, CANVAS, style);
  return drawAnimation(
    withAnswers ? animation : withNamesOnly(animation),
    whole,
    animation.motion ? t : 0,
    CANVAS,
    style,
  );
}
