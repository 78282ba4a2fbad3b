import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { RichText } from '../../Components/Notation/RichText';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { advanceProblem, problemStatusOf, resetProblem } from '../../state/practice';
import { PROBLEM_STATUSES } from '../../state/stored/tables';
import type { Problem } from '../../tools/problems/catalogue';

const PARTS = ['hintSeen', 'answered', 'solved'] as const;

interface Props {
  problem: Problem;
  /** Goes with the steps. */
  figure?: ReactNode;
  onReset?(): void;
}

/** Hint, answer and steps. Each is a button until it is revealed, and only the next one can be pressed. */
export function Solution({ problem: { id, hint, answer, steps }, figure, onReset }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const revealed = PROBLEM_STATUSES.indexOf(useAppSelector((state) => problemStatusOf(state, id)));
  const contents = {
    hintSeen: <RichText text={hint} />,
    answered: <RichText text={answer} testID="answer" />,
    solved: (
      <>
        {figure}
        {steps.map((step, i) => (
          <RichText key={i} text={step} step={i + 1} />
        ))}
      </>
    ),
  };
  const parts = PARTS.map((part, place) =>
    place < revealed ? (
      <TitledGroup key={part} title={t(`problems.parts.${part}`)}>
        {contents[part]}
      </TitledGroup>
    ) : (
      <Button
        key={part}
        label={t(`problems.parts.${part}`)}
        disabled={place > revealed}
        onPress={() => dispatch(advanceProblem(id, part))}
        testID={`reveal-${part}`}
      />
    ),
  );

  function reset() {
    void dispatch(resetProblem(id));
    onReset?.();
  }

  return (
    <>
      {parts}
      {revealed > 0 && <Button kind="quiet" label={t('problems.reset')} onPress={reset} testID="reset-problem" />}
    </>
  );
}
