import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../Components/Controls/Choice';
import { Stepper } from '../../Components/Controls/Stepper';
import { Note } from '../../Components/Layout/Note';
import { MathText } from '../../Components/Notation/MathText';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import { Real } from '../../exact/Real';
import { shareValue } from '../../geometry/model/points';
import type { Model, PointId, Revolved } from '../../geometry/model/types';
import { generatrixOf } from '../../geometry/model/revolved';
import { ANGLE_STEP, HEIGHTS, shareText, type SideDefinition, wrapped } from '../../geometry/paths/sidePoints';
import { number, points } from '../../notation/expr';
import { math } from '../../notation/math';
import { plainText } from '../../notation/plainText';
import { space } from '../../theme/theme';

/** A width that sets the base's four corners in one row and the top's in the next. */
const FOUR_CORNERS = 236;

/** The generatrices that problems name, by the degrees from the other end's. */
const GENERATRICES = [
  { turn: 0, name: 'same' },
  { turn: 180, name: 'opposite' },
] as const;

interface Props<End> {
  value: End;
  onChange(end: End): void;
}

export function CornerChoice({ model, label, value, onChange }: Props<PointId> & { model: Model; label: string }) {
  const { labelStyle } = useFigureStyle();
  const options = [...model.points.values()].map(({ id, name }) => ({
    value: id,
    label: plainText(points(name), labelStyle),
    expr: points(name),
    testID: `corner-${id}`,
  }));
  return (
    <View style={{ maxWidth: FOUR_CORNERS * useTextScale() }}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

/** Steps a point around and up a round side. */
function SideSteppers({ body, value, onChange }: Props<SideDefinition> & { body: Revolved }) {
  const { t } = useTranslation();
  const share = shareValue(value.share);
  const heightAfter = (direction: number) => {
    const beyond = HEIGHTS.filter((height) => shareValue(height).compare(share) === direction);
    return direction > 0 ? beyond[0] : beyond[beyond.length - 1];
  };
  // Problems give a place by whole distances too, and those are a share that can be stored if the generatrix is rational.
  const generatrix = generatrixOf(body);
  const distance = share.mul(generatrix);
  const shareAfter = (direction: number) => {
    const whole = (direction > 0 ? Math.floor : Math.ceil)(distance.toNumber()) + direction;
    return generatrix.compare(whole) <= 0 ? '1' : shareText(Real.ratio(whole, generatrix));
  };
  return (
    <View>
      <Stepper
        name={t('path.angle')}
        value={value.angleDeg}
        min={-Infinity}
        max={Infinity}
        onStep={(direction) => onChange({ ...value, angleDeg: wrapped(value.angleDeg + direction * ANGLE_STEP) })}
      >
        <MathText expr={math`${number(wrapped(value.angleDeg))}°`} />
      </Stepper>
      <Stepper
        name={t('path.height')}
        value={share.toNumber()}
        min={0}
        max={1}
        onStep={(direction) => onChange({ ...value, share: heightAfter(direction) })}
      >
        <MathText expr={math`${share}`} />
      </Stepper>
      {generatrix.isRational() && (
        <Stepper
          name={t('path.distance')}
          value={share.toNumber()}
          min={0}
          max={1}
          onStep={(direction) => onChange({ ...value, share: shareAfter(direction) })}
        >
          <MathText expr={math`${distance}`} />
        </Stepper>
      )}
    </View>
  );
}

/** Places a point on a round side: first in the words that problems use, then by any angle and height. */
export function SideControls({
  body,
  other,
  value,
  onChange,
}: Props<SideDefinition> & { body: Revolved; other: SideDefinition }) {
  const { t } = useTranslation();
  const levels = [
    { value: '0', label: t('path.levels.base') },
    { value: '1/2', label: t('path.levels.middle') },
    { value: '1', label: t(body.topRadius.isZero() ? 'path.levels.apex' : 'path.levels.top') },
  ];
  return (
    <View style={styles.controls}>
      <Choice
        label={t('path.generatrix')}
        options={GENERATRICES.map(({ turn, name }) => ({ value: turn, label: t(`path.generatrices.${name}`) }))}
        value={wrapped(value.angleDeg - other.angleDeg) as number}
        onChange={(turn: number) => onChange({ ...value, angleDeg: wrapped(other.angleDeg + turn) })}
      />
      <Choice
        label={t('path.level')}
        options={levels}
        value={value.share}
        onChange={(level) => onChange({ ...value, share: level })}
      />
      <Note>{t('path.elsewhere')}</Note>
      <SideSteppers body={body} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.s } });
