import { press, see, seeFigure, type } from '../driver';
import { launch } from '../launch';

launch('a midpoint is joined to a vertex, and saved', () => {
  press('solid-cube');
  type('param-a', '2');
  press('key-done');
  press('construct');
  for (const id of ['point-C', 'point-C1', 'join', 'point-B', 'point-E']) press(`construct-${id}`);
  see('BE = √5');
  seeFigure('constructed');
  press('save-scene');
});

launch('it reopens with its length', () => {
  press('saved-scenes');
  press('saved-scene');
  see('BE = √5');
});
