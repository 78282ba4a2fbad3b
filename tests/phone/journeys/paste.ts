import { clipboard } from '../device/expo';
import { disk, press, see, seeFigure } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('a pasted problem is drawn, answered and saved', () => {
  clipboard.text = '在三棱锥P-ABC中，PA⊥平面ABC，AB⊥AC，PA=AB=AC=3。求点A到平面PBC的距离。';
  for (const id of ['open-problem', 'problem-paste', 'problem-draw', 'question-0-0']) press(id);
  see('√3 ≈ 1.732');
  seeFigure('pasted');
  press('save-scene');
});

launch('it reopens, and leads to the working', () => {
  for (const id of ['saved-scenes', 'saved-scene', 'question-0-0', 'answer-working']) press(id);
  see('步骤');
  see('√3 ≈ 1.732');
});
