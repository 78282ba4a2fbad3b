import fc from 'fast-check';

import { conditionSchema } from '../../../src/geometry/conditions/schema';
import { usualValues, valued } from '../../../src/tools/builder/amounts';
import { afterTap, askedBy, reopened, verbsFor } from '../../../src/tools/builder/draft';
import { solidStart } from '../../../src/tools/builder/starts';
import { draftPhrase } from '../../../src/tools/builder/wording';
import { begun, solidOfBuilt, tapped, valueOf } from '../../support/building';

const length = (ends: string) => ({ kind: 'length', of: [...ends] });

test.each([
  [['AD parallel BC', 'AD BC parallel', 'A D parallel B C finish'], { kind: 'parallel', of: [[...'AD'], [...'BC']] }],
  [['PA AB 2', 'P A equal A B 2', 'PA equal AB 2'], { kind: 'equal', of: [length('PA'), length('AB'), '2'] }],
  [['PA AB equal', 'PA equal AB finish'], { kind: 'equal', of: [length('PA'), length('AB')] }],
  [['BC AD ratio 2:1', 'BC ratio AD 2:1'], { kind: 'ratio', of: [length('BC'), length('AD')], to: ['2', '1'] }],
  [['A B C 60', 'A B D D C 60', 'A B D back C 60'], { kind: 'equal', of: [{ kind: 'angle', of: [...'ABC'] }, '60'] }],
  [
    ['PA perpendicular ABCD', 'PA parallel back perpendicular ABCD'],
    { kind: 'perpendicular', of: [[...'PA'], [...'ABCD']] },
  ],
  [
    ['PD newMidpoint', 'E midpoint P D', 'E PD midpoint'],
    { kind: 'division', point: 'E', from: 'P', to: 'D', share: '1/2' },
  ],
  [['PB newDivision 1:2'], { kind: 'division', point: 'E', from: 'P', to: 'B', share: '1/3' }],
  [['volume 8/3'], { kind: 'equal', of: [{ kind: 'measure', name: 'volume' }, '8/3'] }],
])('%j say the same', (lines, condition) => {
  for (const line of lines) expect(tapped(line)).toEqual(condition);
});

test.each([
  ['PA AB 2', '3', 'PA AB 3'],
  ['AD BC parallel', 'perpendicular', 'AD BC perpendicular'],
  ['ABCD square', 'rhombus', 'ABCD rhombus'],
  ['BC AD ratio 2:1', '3:1', 'BC AD ratio 3:1'],
  ['P A D B dihedral 120', '60', 'P A D B dihedral 60'],
  ['PD newPoint', 'midpoint', 'PD newMidpoint'],
  ['height 2', '3', 'height 3'],
])('%s is changed by the one tap %s', (before, tap, after) => {
  expect(tapped(tap, reopened(tapped(before), 1))).toEqual(tapped(after));
});

test.each([
  ['AB', '101', 'degrees', 'sizes.causes.tooLarge'],
  ['AB', '', 'degrees', 'sizes.causes.empty'],
  ['A B C', '181', 'degrees', 'builder.between'],
  ['A B C', '-3/2', 'cos', 'builder.between'],
  ['PA angleBetween ABCD', '91', 'degrees', 'builder.between'],
  ['PA angleBetween ABCD', '√2', 'sin', 'builder.between'],
])('%s cannot be "%s" as %s', (line, text, form, key) => {
  expect(valued(askedBy(tapped(line)), [text], form)).toMatchObject({ ok: false, reason: { key } });
});

test('any taps leave a draft that can be worded, or a condition that can be stored', () => {
  const model = solidOfBuilt(begun(solidStart('pyramid', 4)));
  const always = [
    'back',
    'finish',
    ...[...'PABCD'].map((point) => ({ point })),
    ...['PA', 'AB', 'BC', 'PAB', 'ABCD'].map((ids) => ({ flat: [...ids] })),
  ];
  const walk = (choices: number[]) =>
    void choices.reduce(
      (draft, choice) => {
        const offered = [...always, ...verbsFor(draft).map((verb) => ({ verb }))];
        const next = afterTap(draft, offered[choice % offered.length], 'E');
        if ('kind' in next) {
          expect(conditionSchema.parse(next)).toEqual(next);
          return { flats: [] };
        }
        expect(draftPhrase(next, model).key).toBeTruthy();
        const asked = askedBy(next, 'E');
        for (const texts of asked ? usualValues(asked) : []) conditionSchema.parse(valueOf(valued(asked, texts)));
        return next;
      },
      { flats: [] },
    );
  fc.assert(fc.property(fc.array(fc.nat(1000), { minLength: 30, maxLength: 30 }), walk), { seed: 1, numRuns: 60 });
});
