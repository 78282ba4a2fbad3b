import { check, drag, focus, press, see, seeFigure, type, wait } from '../driver';
import { launch } from '../launch';

launch('sizes are typed, and the card follows', () => {
  press('solid-cone');
  type('param-r', '2');
  focus('param-h');
  press('key-3');
  press('key-done');
  see('体积 = 4π');
  see('√13');
  press('返回');

  press('solid-cube');
  type('param-a', '2√3');
  press('key-done');
  see('体对角线 = 6');
});

launch('two quarter turns change which edges are dashed', () => {
  press('solid-cube');
  see('虚线：AD、CD、DD₁');
  for (const y of [0.2, 0.8]) drag({ x: 0.25, y }, { x: 0.75, y });
  see('虚线：AB、BB₁、BC');
  seeFigure('cube-turned');
});

launch('a flat and a round solid unfold', () => {
  for (const solid of ['cuboid', 'cone', 'sphere']) {
    press(`solid-${solid}`);
    const folded = seeFigure();
    press('unfold');
    wait(6000);
    check(seeFigure(`${solid}-net`) !== folded, `the ${solid} has unfolded`);
    press('返回');
  }
});
