import { check, press, see, seeFigure, tapFigure, wait } from '../driver';
import { launch } from '../launch';

launch('a cube is cut, stepped through and saved', () => {
  press('solid-cube');
  press('cut-own');
  see('还要剪 7 条');
  tapFigure({ x: 0.25, y: 0.5 });
  see('还要剪 6 条');
  press('cut-random');
  wait(6000);
  see('剪好了');
  const net = seeFigure('cube-own-net');
  press('step-back');
  wait(2000);
  check(seeFigure() !== net, 'a face has folded up');
  press('save-scene');
});

launch('its cuts are kept', () => {
  press('saved-scenes');
  press('saved-scene');
  see('剪好了，共剪开 7 条棱');
});

launch("a frustum's ring leads to its formula", () => {
  press('solid-coneFrustum');
  press('unfold');
  wait(7000);
  const net = seeFigure();
  see('π(R+r)l');
  press('reason-2');
  check(seeFigure('ring-lit') !== net, 'the ring is lit');
});
