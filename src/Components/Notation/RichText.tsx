import { memo } from 'react';
import { Paragraph, type ParagraphStyle } from './Paragraph';
import { textRuns } from './phraseRuns';

/** Bundled text, with notation in its source form between dollar signs. */
export const RichText = memo(function RichText({ text, ...style }: { text: string } & ParagraphStyle) {
  return <Paragraph runs={textRuns(text)} {...style} />;
});
