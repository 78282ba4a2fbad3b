import { memo } from 'react';
import { readMath } from '../../notation/math';
import { Paragraph, type ParagraphStyle } from './Paragraph';

/** Bundled text, with notation in its source form between dollar signs. */
export const RichText = memo(function RichText({ text, ...style }: { text: string } & ParagraphStyle) {
  return <Paragraph runs={text.split('$').map((part, i) => (i % 2 ? readMath(part) : part))} {...style} />;
});
