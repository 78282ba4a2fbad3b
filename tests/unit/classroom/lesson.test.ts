import { solidOf } from '../../../src/reading/readSolid';
import { classroomTool } from '../../../src/tools';
import { firstParts, partsIn, taught } from '../../../src/tools/classroom/lesson';
import { coverOf } from '../../../src/tools/viewer/cover';

const cube = solidOf('cube', { a: '2' });

test('each part reveals one more thing, in the card’s order, and the last leaves nothing out', () => {
  const report = {
    given: 'g',
    headline: 'h',
    remarks: ['r'],
    findings: ['f1', 'f2'],
    notes: ['n1', 'n2'],
    steps: ['s'],
  };
  const shown = (count) => Object.values(firstParts(report, count)).flat().join('');
  expect(partsIn(report)).toBe(6);
  expect([0, 1, 2, 3, 4, 5, 6].map(shown)).toEqual([
    'g',
    'gh',
    'ghr',
    'ghrf1',
    'ghrf1f2',
    'ghrf1f2n1n2',
    'ghrf1f2n1n2s',
  ]);
});

test('the figure has no values until every result is revealed, also those that the viewer had covered', () => {
  const state = classroomTool.read({ from: 'viewer', state: { chosen: null, gores: 12, cover: coverOf(cube) } }, cube);
  const [own, whole] = [classroomTool.present(cube, state), classroomTool.whole(cube, state)];
  expect([own.report.findings.length, whole.report.findings.length]).toEqual([0, 5]);
  const hasValues = (from, lesson) =>
    taught(from, whole, lesson)
      .animation.at(1)
      .labels.some(({ role }) => role === 'value');
  expect([0, 4, 5].map((revealed) => hasValues(whole, { open: true, revealed }))).toEqual([false, false, true]);
  expect([own, whole].map((from) => hasValues(from, { open: false, revealed: 5 }))).toEqual([false, true]);
});
