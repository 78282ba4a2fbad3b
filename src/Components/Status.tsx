import { Txt, type TxtProps } from './Txt';
import { useSpoken } from './useSpoken';

/** A line that screen readers say as it appears or changes. The role alone does that only in a browser. */
export function Status({ text, ...look }: { text: string } & TxtProps) {
  useSpoken(text);
  return (
    <Txt role="status" {...look}>
      {text}
    </Txt>
  );
}
