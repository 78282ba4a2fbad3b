import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { RichText } from '../../Components/Notation/RichText';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { advanceProblem, problemStatusOf } from '../../state/practice';
import { PROBLEM_STATUSES } from '../../state/stored/tables';
import type { Problem } from '../../state/tools/problems/catalogue';

const PARTS = ['hintSeen', 'answered', 'solved'] as const;

/** Hint, answer and steps. Each is a button until it is revealed, and only the next one can be pressed. */
export function Solution({ problem: { id, hint, answer, steps } }: { problem: Problem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const revealed = PROBLEM_STATUSES.indexOf(useAppSelector((state) => problemStatusOf(state, id)));
  const contents = {
    hintSeen: <RichText text={hint} />,
    answered: <RichText text={answer} testID="answer" />,
    solved: steps.map((step, i) => <RichText key={i} text={step} step={i + 1} />),
  };
  return PARTS.map((part, place) =>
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
}
