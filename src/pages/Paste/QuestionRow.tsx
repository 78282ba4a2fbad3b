import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../Components/Controls/Tappable';
import { Note } from '../../Components/Layout/Note';
import { useReveal } from '../../Components/Scene/PanelScrollView';
import { Txt } from '../../Components/Text/Txt';
import { colors, space } from '../../theme/theme';

interface Props {
  title: string;
  /** Why it has no answer, or where its answer is. */
  note?: string;
  /** What a tap does. */
  action?: string;
  onPress(): void;
  /** The answer, once it is uncovered. */
  children?: ReactNode;
  testID: string;
}

export function QuestionRow({ title, note, action, onPress, children, testID }: Props) {
  const row = useRef<View>(null);
  const wasTapped = useRef(false);
  const reveal = useReveal();

  function showAnswer() {
    if (wasTapped.current && children) reveal(row.current, 'top');
    wasTapped.current = false;
  }

  return (
    <View ref={row} collapsable={false} onLayout={showAnswer} style={styles.row}>
      <Tappable
        aria-expanded={Boolean(children)}
        onPress={() => {
          wasTapped.current = true;
          onPress();
        }}
        pressedColor={colors.tint}
        style={styles.head}
        testID={testID}
      >
        <View style={styles.words}>
          <Txt userText>{title}</Txt>
          {note !== undefined && <Note>{note}</Note>}
        </View>
        {action !== undefined && <Txt color={colors.accent}>{action}</Txt>}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  words: { flex: 1 },
});
