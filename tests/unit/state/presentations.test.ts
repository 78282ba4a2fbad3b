import { plainText } from '../../../src/notation/plainText';
import { solidOf } from '../../../src/reading/readSolid';
import { presentScene } from '../../../src/tools';
import { PROBLEMS } from '../../../src/tools/problems/catalogue';
import { coverOf } from '../../../src/tools/viewer/cover';

const CONE = { solidType: 'cone', params: { r: '3', h: '4' } };

/** A scene as the classroom presents it, having been through storage. */
const presented = (from, state, solid = CONE) =>
  presentScene({
    ...solid,
    marks: [],
    names: {},
    tool: 'classroom',
    toolState: JSON.parse(JSON.stringify({ from, state })),
  });

const notationIn = ({ values = {} }) =>
  Object.values(values).flatMap((value) => ('key' in value ? notationIn(value) : plainText(value)));

test.each(['viewer', 'section', 'measure', 'spheres', 'path', 'views'])('%s says the sizes', (tool) =>
  expect(notationIn(presented(tool, null).report.given)).toEqual(['r = 3', 'h = 4']),
);

test('covered results are in neither the report nor the net, and new sizes cover the revealed again', () => {
  const solid = solidOf(CONE.solidType, CONE.params);
  const covered = (revealed, scene) =>
    presented('viewer', { chosen: null, gores: 12, cover: coverOf(solid, revealed) }, scene);
  const values = ({ animation }) => animation.at(1).labels.filter(({ role }) => role === 'value');
  expect(covered(['volume']).report.findings.map(({ id }) => id)).toEqual(['volume']);
  expect(values(covered(['volume']))).toEqual([]);
  expect(values(covered(solid.kind.formulas.map(({ key }) => key))).map(({ text }) => plainText(text))).toContain(
    'l = 5',
  );
  expect(covered(['volume'], { ...CONE, params: { r: '3', h: '5' } }).report.findings).toEqual([]);
});

test.each(['net-1', 'trick-1'])('%s as an unanswered question has one colour and no verdict', (shapeId) => {
  const { animation, report } = presented('nets', { shapeId, symmetry: 0, unanswered: true });
  expect(new Set(animation.at(0).surfaces.map(({ fill }) => fill))).toEqual(new Set(['face']));
  expect(report).toEqual({ headline: { key: 'nets.question' }, findings: [] });
});

test.each(PROBLEMS)(
  'problem $id gives its statement and nothing of its solution before that is revealed',
  (problem) => {
    const { animation, report } = presented('problems', { problemId: problem.id, status: 'hintSeen' });
    expect(report).toEqual({ given: problem.statement, findings: [] });
    const { labels, lines, surfaces } = animation.at(0);
    expect(labels.filter(({ role }) => role === 'value')).toEqual([]);
    expect(lines.filter(({ tone }) => tone === 'helper')).toEqual([]);
    expect(surfaces.filter(({ kind }) => kind.startsWith('translucent'))).toEqual([]);
  },
);
