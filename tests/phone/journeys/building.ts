import { press, rotate, see, seeFigure, type, wait } from '../driver';
import { launch } from '../launch';

const pressAll = (...ids: string[]) => ids.forEach((id) => press(id));

launch('a pyramid is made from conditions, refuses a false one, and is saved', () => {
  pressAll('new-figure', 'start-pyramid-4', 'usual-PA', 'usual-square');
  pressAll('condition-add', 'letter-A', 'letter-B', 'value-3', 'condition-add', 'say-volume');
  type('amount-0', '12');
  press('key-done');
  see('高 = 4');
  pressAll('condition-add', 'letter-P', 'letter-A', 'value-1');
  wait(500);
  see(/不能同时成立/);
  pressAll('draft-cancel', 'save-scene');
  seeFigure('built');
});

launch('it reopens, and a folded square opens flat', () => {
  pressAll('saved-scenes', 'saved-scene');
  see('体积 = 12');
  pressAll('返回', '返回', 'new-figure', 'start-fold-4', 'crease-A', 'crease-C', 'lift-B', 'usual-square', 'unfold');
  wait(3000);
  rotate();
  seeFigure('flat');
});
