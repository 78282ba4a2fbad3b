import { check, disk, has, press, rotate, seeFigure, testIds } from '../driver';
import { launch } from '../launch';

/** These open on a list, and have journeys of their own. */
const LISTS = ['tool-nets', 'tool-problems'];

disk.hasPro = true;

launch('each solid and tool of Home draws, upright and on its side', () => {
  const ids = testIds(/^(solid|tool)-/);
  check(ids.length >= 19, 'Home offers eleven solids and eight tools');
  for (const id of ids) {
    press(id);
    if (!LISTS.includes(id)) {
      seeFigure(id);
      rotate();
      seeFigure(`${id}-sideways`);
      rotate();
    }
    press('返回');
    check(has('solid-cube'), `返回 leads from ${id} to Home`);
  }
});
