import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Note } from '../../Components/Layout/Note';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { useScene } from '../../Components/Scene/useScene';
import { homeCamera } from '../../drawing/camera';
import { freeIds } from '../../geometry/model/constructing';
import { shownText } from '../../reading/problem/shownText';
import type { Question } from '../../reading/problem/types';
import { builtSolid } from '../../state/built';
import type { Built } from '../../state/scene';
import { builderTool } from '../../tools/builder';
import { Answers } from '../../tools/paste/Answers';
import { drawPart, drawProblem, ownMarking, readPasted } from '../../tools/paste/subject';
import { gateOf } from '../../tools/paste/working';
import { BuilderScreen } from '../Builder/BuilderScreen';
import { Doubts } from './Doubts';
import { EditDialog } from './EditDialog';
import { MarkedText } from './MarkedText';
import { Movers } from './Movers';
import { Questions, type Row, rowsOf } from './Questions';

function litBy(question?: Question) {
  if (question?.kind === 'value') return question.term;
  return question?.kind === 'claim' ? question.claims[0] : undefined;
}

/** The figure of a pasted problem, with its questions and its text above the conditions. */
export function ProblemFigure() {
  const { t } = useTranslation();
  const [scene, update] = useScene(builderTool);
  const [problem, built] = [scene.problem!, scene.built!];
  const { text, setAside } = problem;
  const reading = useMemo(() => {
    const read = readPasted({ text, setAside });
    if (!read.ok) throw new RangeError("A scene's problem is too long");
    return read.value;
  }, [text, setAside]);
  const answers = useMemo(() => new Answers(reading, built, problem.part), [reading, built, problem.part]);
  const [uncovered, setUncovered] = useState<string[]>([]);
  const [editing, setEditing] = useState(false);
  const [firstText] = useState(text);
  const { marks, names } = scene;
  const own = useMemo(() => ownMarking({ marks, names }, answers.part), [marks, names, answers]);

  function tap({ key, index, part }: Row, uncover: boolean) {
    setUncovered([...(uncover ? [key] : []), ...uncovered.filter((other) => other !== key)]);
    if (index === answers.shown) return;
    const drawn = drawPart({ ...problem, part: index }, part, own);
    if (drawn.ok) update({ ...drawn.value, progress: 0 });
  }

  function redraw(mended: string) {
    const drawn = drawProblem(mended, own, setAside);
    if (!drawn.ok) return drawn;
    update({ ...drawn.value, progress: 0, camera: null });
    setUncovered([]);
    setEditing(false);
  }

  /** The opening view is chosen for each figure anew, and must not turn under a moving point. */
  const move = (moved: Built) =>
    update({ built: moved, camera: scene.camera ?? homeCamera(builtSolid(built, scene).pose) });

  const rows = rowsOf(answers).filter(({ index }) => index === answers.shown);
  // The card of volume, areas and lengths would give a covered answer away.
  const isCovered = ({ key, question }: Row) =>
    question.kind === 'value' && !gateOf(question) && !uncovered.includes(key);
  const isInDoubt = answers.part.unread.length > 0 || !answers.figureOf(answers.part).ok;

  return (
    <BuilderScreen
      scene={scene}
      update={update}
      sourceOf={(index) => {
        const span = answers.sourceOf(built.conditions[index]);
        return span && shownText(text, span);
      }}
      lit={litBy(rows.find(({ key }) => key === uncovered[0])?.question)}
      isAsGiven={!answers.isAmended && text === firstText}
      ownMarks={own.marks}
      withheld={isInDoubt || rowsOf(answers).some(isCovered)}
    >
      <Doubts
        problem={problem}
        clauses={reading.clauses}
        answers={answers}
        names={names}
        onChange={(changed) => update({ problem: changed })}
        onEdit={() => setEditing(true)}
      />
      <Questions {...{ scene, text, answers, uncovered }} onTap={tap} />
      {freeIds(marks).length > 0 && <Note>{t('paste.movable')}</Note>}
      <Movers built={built} names={names} onChange={move} />
      <TitledGroup title={t('paste.text')}>
        <MarkedText text={text} clauses={reading.clauses} />
        <Button icon="rename" label={t('paste.edit')} onPress={() => setEditing(true)} testID="problem-edit" />
      </TitledGroup>
      {editing && <EditDialog text={text} onDraw={redraw} onClose={() => setEditing(false)} />}
    </BuilderScreen>
  );
}
