import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Phrase } from '../../notation/phrase';
import { Paragraph, type ParagraphStyle } from './Paragraph';
import { phraseRuns } from './phraseRuns';

/** A phrase in the user's language, with its notation typeset. */
export const Sentence = memo(function Sentence({ phrase, ...style }: { phrase: Phrase } & ParagraphStyle) {
  const { t } = useTranslation();
  return <Paragraph runs={phraseRuns(phrase, t)} {...style} />;
});
