/** Points that are given by their coordinates. Four helpers carry the axes. */
import { equal, lengthOf, rightAngle } from '../../../geometry/conditions/terms';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Context } from './Context';
import { need, type Thing } from './things';
import { operand } from './values';

const ORIGIN = '_O0';
const AXES = ['_X0', '_Y0', '_Z0'];

export function locate(context: Context, id: PointId, coordinates: Thing[]): void {
  // A text's own choice of axes is passed over, so nothing is known of their place or their unit.
  need(!context.survey.text.includes('建立'));
  context.add(
    equal(...AXES.map((end) => lengthOf(ORIGIN, end)), '1'),
    ...around(AXES).map(([a, b]) => rightAngle(a, ORIGIN, b)),
  );
  const sum = coordinates.map((each, i) => ({ from: ORIGIN, to: AXES[i], times: operand(context, each).term }));
  context.add({ kind: 'equalVectors', of: [[{ from: ORIGIN, to: id }], sum.filter(({ times }) => times !== '0')] });
}
