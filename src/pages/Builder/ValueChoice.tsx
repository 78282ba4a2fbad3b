import { useState } from 'react';

import { asPhrase } from '../../geometry/conditions/termWording';
import { readMath } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { isAngle, usualValues, valued } from '../../tools/builder/amounts';
import type { Asked } from '../../tools/builder/draft';
import { Chip, Chips } from './Chips';
import type { Stating } from './useStating';
import { ValueFields } from './ValueFields';

/** The usual values at one tap each, and the way to type any other. */
export function ValueChoice({ asked, stating }: { asked: Asked; stating: Stating }) {
  const usual = usualValues(asked);
  const [typing, setTyping] = useState(usual.length === 0);
  if (typing) return <ValueFields asked={asked} stating={stating} />;

  function give(texts: string[]) {
    const condition = valued(asked, texts);
    if (condition.ok) stating.state(condition.value);
  }
  return (
    <Chips oneLine>
      <Chip offered label={phrase('builder.otherValue')} onPress={() => setTyping(true)} testID="value-other" />
      {usual.map((texts) => {
        const text = texts.join(':');
        const value = readMath(isAngle(asked) ? `${text}°` : text.replace('√', '\\sqrt'));
        return <Chip key={text} offered label={asPhrase(value)} onPress={() => give(texts)} testID={`value-${text}`} />;
      })}
    </Chips>
  );
}
