import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { IconButton } from '../../Components/Controls/IconButton';
import { Note } from '../../Components/Layout/Note';
import { Sentence } from '../../Components/Notation/Sentence';
import { Alert } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import type { Names } from '../../geometry/model/types';
import { shownText } from '../../reading/problem/shownText';
import type { Clause, Span } from '../../reading/problem/types';
import type { PastedProblem } from '../../state/scene';
import { colors, space } from '../../theme/theme';
import type { Answers } from '../../tools/paste/Answers';
import { renamedPhrase } from '../../tools/paste/renamedPhrase';
import { wordsAt } from '../../tools/paste/subject';
import { clauseStyles } from './MarkedText';

interface Props {
  problem: PastedProblem;
  clauses: readonly Clause[];
  answers: Answers;
  names: Names;
  onChange(problem: PastedProblem): void;
  onEdit(): void;
}

/** Every way in which the figure differs from the text: words that were not read or were set aside, clashes, changes. */
export function Doubts({ problem, clauses, answers, names, onChange, onEdit }: Props) {
  const { t } = useTranslation();
  const { text, setAside } = problem;
  const clash = answers.clash();
  const renamed = renamedPhrase(answers.part, names);

  function toggle(span: Span) {
    const words = wordsAt(text, span);
    const others = setAside.filter((each) => each !== words);
    onChange({ ...problem, setAside: setAside.includes(words) ? others : [...others, words] });
  }

  // The row of a question that is out of reach says so. Setting it aside helps only where its part has another.
  const hopeless = answers.parts
    .filter(({ questions }) => questions.every(({ kind }) => kind === 'outOfReach'))
    .flatMap(({ questions }) => questions.map(({ span }) => span.start));

  const rowsOf = (wanted: 'unread' | 'aside') =>
    clauses
      .filter(({ role, span }) => role === wanted && !hopeless.includes(span.start))
      .map(({ span }) => (
        <View key={span.start} style={styles.row} testID={`clause-${wanted}`}>
          <Txt userText style={styles.words}>
            <Text style={clauseStyles[wanted]}>{shownText(text, span)}</Text>
          </Txt>
          {wanted === 'unread' && <IconButton icon="rename" label={t('paste.edit')} onPress={onEdit} />}
          <Button
            label={t(wanted === 'unread' ? 'paste.setAside' : 'paste.takeBack')}
            onPress={() => toggle(span)}
            testID={`toggle-${wanted}`}
          />
        </View>
      ));
  const isMendable = answers.parts.some((part) => part.unread.length > 0 && !part.outOfReach);
  const [unread, aside] = [rowsOf('unread'), rowsOf('aside')];

  return (
    <>
      {unread.length > 0 && <Alert variant="caption" text={t(isMendable ? 'paste.unread' : 'paste.beyond')} />}
      {unread}
      {aside.length > 0 && <Note>{t('paste.isAside')}</Note>}
      {aside}
      {clash.length > 0 && (
        <View testID="problem-clash">
          <Alert variant="caption" text={t('paste.clash')} />
          {clash.map((span) => (
            <Txt key={span.start} userText>
              {shownText(text, span)}
            </Txt>
          ))}
        </View>
      )}
      {answers.isAmended && <Note>{t('paste.amended')}</Note>}
      {renamed && <Sentence phrase={renamed} variant="caption" color={colors.quiet} testID="problem-renamed" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
});
