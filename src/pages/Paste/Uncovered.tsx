import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { Sentence } from '../../Components/Notation/Sentence';
import type { TextKey } from '../../locales/keys';
import { phrase } from '../../notation/phrase';
import type { Part, Question } from '../../reading/problem/types';
import { solutionOf } from '../../state/built';
import { useAppSelector } from '../../state/hooks';
import { isProTool, type Scene } from '../../state/scene';
import { accessTo, needsUnlocking } from '../../state/trials';
import { colors, space } from '../../theme/theme';
import { valuesIn } from '../../reading/problem/answer';
import { type Answers } from '../../tools/paste/Answers';
import { answerPhrase } from '../../tools/paste/answerPhrase';
import { leadsOf } from '../../tools/paste/leads';
import { partScene } from '../../tools/paste/partScene';
import { volumeStep } from '../../tools/paste/volumeStep';
import { proofsOf, withAxes, workingScene } from '../../tools/paste/working';

interface Props {
  scene: Scene;
  answers: Answers;
  part: Part;
  question: Question;
  /** True where the value is a Pro tool's to give. */
  isLocked: boolean;
  onOpen(scene: Scene): void;
}

/** Opens a scene, and says beforehand if that takes a trial or a purchase. */
function OpenButton({ title, scene, onOpen }: { title?: TextKey } & Pick<Props, 'scene' | 'onOpen'>) {
  const { t } = useTranslation();
  const access = useAppSelector((state) => (isProTool(scene.tool) ? accessTo(state, scene.tool) : null));
  const label = t(title ?? (scene.tool === 'viewer' ? 'paste.formulas' : 'paste.working'));
  const isLocked = access !== null && needsUnlocking(access);
  return (
    <Button
      label={isLocked ? t('paste.locked', { label, access: t(`pro.badge.${access}`) }) : label}
      onPress={() => onOpen(scene)}
      testID="answer-working"
    />
  );
}

/** A question's answer, with the way to its working. A claim has its vectors here. */
export function Uncovered({ scene, answers, part, question, isLocked, onOpen }: Props) {
  const answer = answers.answer(part, question);
  const figure = useMemo(() => (answer.ok ? partScene(scene, answers, part) : null), [answer, scene, answers, part]);
  const [built, names] = [figure?.built, figure?.names];
  const holds = answer.ok && answer.value.kind === 'verdict' && answer.value.holds;
  const proofs = useMemo(
    () => (built && names && holds ? proofsOf(solutionOf(built).modelWith(names), question) : []),
    [built, holds, names, question],
  );
  const working = useMemo(() => figure && workingScene(figure, question), [figure, question]);
  const formula = built && !working && volumeStep(solutionOf(built), question);
  const leads = useMemo(() => (figure ? leadsOf(figure, question) : []), [figure, question]);
  return (
    <View style={styles.answer}>
      <WrapRow arrange="spread">
        <Sentence
          phrase={
            isLocked && answer.ok
              ? phrase(valuesIn(answer).length > 1 ? 'paste.several' : 'paste.inPro')
              : answerPhrase(answer)
          }
          variant={answer.ok ? 'strong' : 'body'}
          color={answer.ok ? colors.accent : colors.error}
          testID="answer"
        />
        {working && <OpenButton scene={working} onOpen={onOpen} />}
      </WrapRow>
      {formula && <Sentence phrase={formula} testID="answer-formula" />}
      {leads.map((lead, i) => (
        <WrapRow key={i} arrange="centred">
          <View style={styles.says}>
            <Sentence phrase={lead.says} testID="answer-lead" />
          </View>
          <OpenButton scene={lead.scene} onOpen={onOpen} />
        </WrapRow>
      ))}
      {figure &&
        proofs.map((proof, i) => (
          <View key={i} style={styles.answer} testID="answer-vectors">
            {proof.steps.map((step, n) => (
              <Sentence key={n} phrase={step} />
            ))}
            <OpenButton title="paste.withAxes" scene={withAxes(figure, proof)} onOpen={onOpen} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.s, paddingBottom: space.s },
  says: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
