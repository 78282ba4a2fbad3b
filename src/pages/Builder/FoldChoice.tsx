import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { Alert } from '../../Components/Text/Status';
import { asPhrase } from '../../geometry/conditions/termWording';
import type { Condition } from '../../geometry/conditions/types';
import { points } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { creaseEnds, foldStarts } from '../../tools/builder/starts';
import { polygonExpr } from '../../tools/builder/wording';
import { Chip, Chips } from './Chips';

interface Props {
  /** Of the plane figure. */
  sides: number;
  onChoose(conditions: Condition[]): void;
  onCancel(): void;
}

/** Asks where a plane figure is creased, and which part of it is lifted. */
export function FoldChoice({ sides, onChoose, onCancel }: Props) {
  const { t } = useTranslation();
  const [ends, setEnds] = useState<number[]>([]);
  const folds = ends.length === 2 ? foldStarts(sides, ends) : null;
  const toggle = (end: number) =>
    setEnds(ends.includes(end) ? ends.filter((other) => other !== end) : [...ends.slice(0, 1), end]);
  const endsOf = (size: number) =>
    creaseEnds(sides).map(
      (place, end) =>
        place.length === size && (
          <Chip
            key={end}
            offered
            label={size === 1 ? asPhrase(points(...place)) : phrase('builder.fold.onSide', { side: points(...place) })}
            on={ends.includes(end)}
            onPress={() => toggle(end)}
            testID={`crease-${place.join('')}`}
          />
        ),
    );
  return (
    <>
      <TitledGroup title={t('builder.fold.crease')}>
        <Chips>{endsOf(1)}</Chips>
        <Chips>{endsOf(2)}</Chips>
      </TitledGroup>
      {folds?.length === 0 && <Alert text={t('builder.fold.alongSide')} />}
      {folds && folds.length > 0 && (
        <TitledGroup title={t('builder.fold.flap')}>
          <Chips>
            {folds.map(({ flap, about, conditions }) => (
              <Chip
                key={flap[0]}
                label={phrase('builder.fold.lift', { flap: polygonExpr(flap), crease: points(...about) })}
                onPress={() => onChoose(conditions)}
                testID={`lift-${flap[0]}`}
              />
            ))}
          </Chips>
        </TitledGroup>
      )}
      <Button kind="quiet" label={t('builder.fold.cancel')} onPress={onCancel} />
    </>
  );
}
