import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../Components/Controls/Icon';
import { Tappable } from '../../Components/Controls/Tappable';
import { Page } from '../../Components/Layout/Page';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { type Loss, useUnsavedWork } from '../../Components/Layout/unsavedWork';
import { Txt } from '../../Components/Text/Txt';
import EXAMPLES from '../../content/pasteExamples.json';
import { NO_MARKING } from '../../geometry/model/marking';
import { shownText } from '../../reading/problem/shownText';
import { colors, space } from '../../theme/theme';
import { drawProblem } from '../../tools/paste/subject';
import { ProblemEditor } from './ProblemEditor';

const UNDRAWN: Loss = { title: 'paste.leave.title', text: 'paste.leave.text', go: 'paste.leave.go' };

/** Takes a problem's text, and opens its figure. */
export function Paste() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [lastDrawn, setLastDrawn] = useState('');
  useUnsavedWork(text.trim() !== '' && text !== lastDrawn ? UNDRAWN : null);

  function draw(problem: string) {
    const drawn = drawProblem(problem, NO_MARKING);
    if (!drawn.ok) return drawn;
    if (problem === text) setLastDrawn(text);
    navigation.navigate('viewer', { start: drawn.value });
  }

  return (
    <Page title={t('paste.title')}>
      <ProblemEditor text={text} onChange={setText} action={t('paste.draw')} onDraw={draw} />
      <TitledGroup title={t('paste.examples')}>
        <View>
          {EXAMPLES.map((example, i) => (
            <Tappable
              key={i}
              onPress={() => draw(example)}
              pressedColor={colors.tint}
              style={styles.example}
              testID={`problem-example-${i}`}
            >
              <Txt userText color={colors.quiet} style={styles.words}>
                {shownText(example, { start: 0, end: example.length })}
              </Txt>
              <Icon name="chevron" size={18} color={colors.outline} />
            </Tappable>
          ))}
        </View>
      </TitledGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
});
