import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import { shownText } from '../../reading/problem/shownText';
import type { Part, Question } from '../../reading/problem/types';
import { useAppSelector } from '../../state/hooks';
import { PRO_TOOLS, type Scene } from '../../state/scene';
import { accessTo, needsUnlocking } from '../../state/trials';
import { askedPhrase } from '../../tools/paste/answerPhrase';
import { valuesIn } from '../../reading/problem/answer';
import { type Answers, isAnswerable } from '../../tools/paste/Answers';
import { partScene } from '../../tools/paste/partScene';
import { gateOf, workingScene } from '../../tools/paste/working';
import { QuestionRow } from './QuestionRow';
import { Uncovered } from './Uncovered';

export interface Row {
  key: string;
  /** Of its part. */
  index: number;
  part: Part;
  question: Question;
}

export const rowsOf = ({ parts }: Answers): Row[] =>
  parts.flatMap((part, index) =>
    part.questions.map((question, i) => ({ key: `${index}-${i}`, index, part, question })),
  );

interface Props {
  scene: Scene;
  text: string;
  answers: Answers;
  /** The keys of the rows whose answers show. */
  uncovered: readonly string[];
  onTap(row: Row, uncover: boolean): void;
}

/** A row for each question. A tap shows its part's figure, and uncovers its answer or opens the Pro tool that has it. */
export function Questions({ scene, text, answers, uncovered, onTap }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const navigation = useNavigation();
  const access = useAppSelector(
    (state) => Object.fromEntries(PRO_TOOLS.map((tool) => [tool, accessTo(state, tool)])),
    shallowEqual,
  );

  function open(other: Scene) {
    if (other.tool === 'viewer') navigation.dispatch(StackActions.push('viewer', { scene: other }));
    else navigation.navigate(other.tool, { scene: other });
  }

  function show(row: Row) {
    const { key, part, question } = row;
    const asked = askedPhrase(part, question, scene.names);
    const shared = { title: `${part.label} ${shownText(text, question.span)}`.trim(), testID: `question-${key}` };
    if (!isAnswerable(part, question)) {
      const answer = answers.answer(part, question);
      return (
        <QuestionRow
          key={key}
          {...shared}
          note={answer.ok ? undefined : plain(answer.reason)}
          onPress={() => onTap(row, false)}
        />
      );
    }

    const tool = gateOf(question);
    const isLocked = tool !== null && needsUnlocking(access[tool]);
    const isOpen = uncovered.includes(key);
    const notes = [
      asked && plain(asked),
      isLocked && t('paste.inTool', { tool: t(`home.tools.${tool}.name`), access: t(`pro.badge.${access[tool]}`) }),
    ].filter(Boolean);

    function press() {
      // No trial is spent on a refusal, and one figure's value must not pass for the only one.
      const figure =
        isLocked && valuesIn(answers.answer(part, question)).length === 1 ? partScene(scene, answers, part) : null;
      const working = figure && workingScene(figure, question);
      onTap(row, !working && !isOpen);
      if (working) open(working);
    }

    return (
      <QuestionRow
        key={key}
        {...shared}
        note={notes.join('\n') || undefined}
        action={t(isOpen ? 'paste.hide' : 'paste.show')}
        onPress={press}
      >
        {isOpen && <Uncovered {...{ scene, answers, part, question, isLocked }} onOpen={open} />}
      </QuestionRow>
    );
  }

  return <View>{rowsOf(answers).map(show)}</View>;
}
