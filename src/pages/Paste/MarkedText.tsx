import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Txt } from '../../Components/Text/Txt';
import { shownText } from '../../reading/problem/shownText';
import type { Clause } from '../../reading/problem/types';
import { colors } from '../../theme/theme';

/** A problem's text, with the clauses that were not understood underlined, and those set aside struck through. */
export const MarkedText = memo(function MarkedText({ text, clauses }: { text: string; clauses: readonly Clause[] }) {
  const marked = clauses.filter(({ role }) => role === 'unread' || role === 'aside');
  const before = (i: number) =>
    shownText(text, { start: marked[i - 1]?.span.end ?? 0, end: marked[i]?.span.start ?? text.length });
  return (
    <Txt userText selectable testID="problem-read">
      {marked.flatMap(({ role, span }, i) => [
        before(i),
        <Text key={span.start} style={role === 'unread' ? clauseStyles.unread : clauseStyles.aside}>
          {shownText(text, span)}
        </Text>,
      ])}
      {before(marked.length)}
    </Txt>
  );
});

export const clauseStyles = StyleSheet.create({
  unread: { color: colors.error, backgroundColor: colors.accentWash, textDecorationLine: 'underline' },
  aside: { color: colors.quiet, textDecorationLine: 'line-through' },
});
