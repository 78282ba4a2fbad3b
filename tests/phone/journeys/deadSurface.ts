import { check, press, seeFigure, surfaces, toleratingErrors } from '../driver';
import { launch } from '../launch';

launch('a figure is drawn although its first surfaces die at once', () => {
  surfaces.dying = 2;
  // React reports each failed start, though the canvas recovers from it.
  toleratingErrors(() => press('solid-cube'));
  check(surfaces.dying < 0, 'a third surface is asked for');
  seeFigure();
});
