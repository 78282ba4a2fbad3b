import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '../../Components/Controls/Stepper';
import { MathText } from '../../Components/Notation/MathText';
import { Status } from '../../Components/Text/Status';
import { nameOf } from '../../geometry/conditions/mentions';
import type { Names } from '../../geometry/model/types';
import { points } from '../../notation/expr';
import type { Built } from '../../state/scene';
import { colors } from '../../theme/theme';
import { moversOf, stepped } from '../../tools/paste/movers';

interface Props {
  built: Built;
  names: Names;
  onChange(built: Built): void;
}

/** Two buttons for each of a problem's moving points. */
export function Movers({ built, names, onChange }: Props) {
  const { t } = useTranslation();
  const movers = useMemo(() => moversOf(built), [built]);
  const [stuck, setStuck] = useState<Built>();
  return (
    <>
      {movers.map((mover) => (
        <Stepper
          key={mover.point}
          name={t('paste.mover')}
          value={0}
          min={-Infinity}
          max={Infinity}
          onStep={(direction) => {
            const moved = stepped(built, mover, direction);
            if (moved) onChange(moved);
            else setStuck(built);
          }}
        >
          <MathText expr={points(nameOf(mover.point, names))} />
        </Stepper>
      ))}
      {stuck === built && <Status variant="caption" color={colors.quiet} text={t('paste.atEnd')} />}
    </>
  );
}
