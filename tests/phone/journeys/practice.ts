import { check, disk, has, press, see, seeFigure, wait } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('a net folds', () => {
  press('tool-nets');
  press('net-1');
  wait(3000);
  seeFigure('net-folded');
});

launch('a quiz question is marked', () => {
  press('tool-nets');
  press('open-quiz');
  seeFigure('quiz');
  press('quiz-folds');
  check(has('verdict'), 'there is a verdict');
});

launch('a problem shows its answer and its scene', () => {
  press('tool-problems');
  press('problem-1');
  see('如图是一个正方体的展开图');
  press('提示');
  press('答案');
  check(has('answer'), 'the answer shows');
  press('open-scene');
  seeFigure('problem');
});
