import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Status } from '../../Components/Text/Status';
import { colors } from '../../theme/theme';
import { textsOf, type FoldState, type Guess } from '../../tools/nets/state';

/** What can be guessed of a shape that waits: whether it folds, or which face is opposite the one asked about. */
export function Guesses({ state, onGuess }: { state: FoldState; onGuess(guess: Guess): void }) {
  const { t } = useTranslation();
  if (state.asked === undefined) {
    return (
      <>
        <Button label={t('nets.yes')} onPress={() => onGuess(true)} testID="quiz-folds" />
        <Button label={t('nets.no')} onPress={() => onGuess(false)} testID="quiz-does-not" />
      </>
    );
  }
  const texts = textsOf(state);
  const others = texts.filter((_, cell) => cell !== state.asked).sort();
  return others.map((text) => (
    <Button key={text} label={text} onPress={() => onGuess(texts.indexOf(text))} testID={`quiz-face-${text}`} />
  ));
}

export function GuessVerdict({ correct }: { correct: boolean }) {
  const { t } = useTranslation();
  return (
    <Status
      variant="title"
      color={correct ? colors.success : colors.error}
      testID="verdict"
      text={t(correct ? 'nets.correct' : 'nets.incorrect')}
    />
  );
}
