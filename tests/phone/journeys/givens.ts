import { check, focus, press, see, seeFigure, wait } from '../driver';
import { launch } from '../launch';

const pressAll = (...ids) => ids.forEach((id) => press(id));

launch('a cone is given its generatrix, and revolves', () => {
  press('solid-cone');
  focus('param-r');
  pressAll('key-1', 'key-done', 'measure-slantHeight', 'give-slantHeight', 'key-3', 'key-done');
  see('高 = 2√2');
  pressAll('give-circumference', 'key-4', 'key-π', 'key-done');
  see('侧面积 = 6π');

  press('show-revolving');
  const flat = seeFigure();
  press('unfold');
  wait(2500);
  check(seeFigure('cone-revolving') !== flat, 'the triangle has turned');
});

launch('a frustum gets six sides', () => {
  pressAll('solid-frustum', /增.*底面边数/, /增.*底面边数/);
  see('正六棱台');
  see('体积 = 42√3');
  seeFigure('frustum-six');
});
