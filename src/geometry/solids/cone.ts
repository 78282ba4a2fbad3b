import { Exact } from '../../exact/Exact';
import { triangleMark } from './marks';
import { baseArea, hypotenuse, lateralArea, surfaceArea, volume } from './measures';
import { onAxis, quarterPoints, ROUND_POSE } from './round';
import type { SolidKind } from './types';

export const cone: SolidKind = {
  name: 'solids.cone',
  title: 'PO',
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '2', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '4', between: ['P', 'O'], acrossBase: 'B' },
  ],
  pose: ROUND_POSE,
  body: ({ r, h }) => ({
    shape: { kind: 'cone', r, h },
    points: { P: onAxis(h), O: onAxis(0), ...quarterPoints(r, 0) },
    lettered: ['P', 'O'],
  }),
  measures: ({ r, h }, body) => {
    const generatrix = hypotenuse(r, h);
    const base = r.square().mul(Exact.PI);
    const side = r.mul(generatrix).mul(Exact.PI);
    return [
      volume('\\frac{1}{3}πr^2h', base.mul(h).div(3)),
      surfaceArea('πr^2+πrl', base.add(side)),
      {
        key: 'slantHeight',
        name: 'solids.generatrix',
        formula: 'l = \\sqrt{r^2+h^2}',
        value: generatrix,
        mark: () => triangleMark(body(), ['P', 'O', 'B'], 'l'),
      },
      lateralArea('πrl', side),
      baseArea('πr^2', base),
      {
        key: 'sectorAngleDeg',
        name: 'solids.sectorAngle',
        formula: 'θ = \\frac{r}{l}×360°',
        value: r.mul(360).div(generatrix),
        unit: 'degree',
        lit: ['side'],
      },
    ];
  },
};
