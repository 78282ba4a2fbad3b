import { check, delivered, disk, drag, has, press, see, seeFigure, seeSkiaDraw, wait } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('a stroke is drawn and saved, and the picture exported', () => {
  press('tool-classroom');
  press('mode-pen');
  seeSkiaDraw(() => drag({ x: 0.2, y: 0.2 }, { x: 0.7, y: 0.6 }, 'pen-layer'));
  press('save-scene');
  see('场景已保存');

  for (const [choice, signature] of [
    ['export-png-2x', '\x89PNG'],
    ['export-gif', 'GIF89a'],
    ['export-svg', '<svg'],
    ['export-pdf', '%PDF'],
  ]) {
    press('export');
    press(choice);
    wait(2000);
    check(!has(/导出失败/), `${choice} does not fail`);
    check(atob(delivered.pop() ?? '').startsWith(signature), `${choice} delivers its file`);
  }
});

launch('the stroke comes back', () => {
  press('saved-scenes');
  seeSkiaDraw(() => press('saved-scene'));
  seeFigure('classroom-reopened');
});
