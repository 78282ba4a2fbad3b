import formulas from '../fixtures/cases/formulas.json';
import hidden from '../fixtures/cases/hidden.json';
import measures from '../fixtures/cases/measures.json';
import nets from '../fixtures/cases/nets.json';
import paths from '../fixtures/cases/paths.json';
import sections from '../fixtures/cases/sections.json';
import spheres from '../fixtures/cases/spheres.json';
import typed from '../fixtures/cases/typed.json';

interface Question {
  id: string;
  tool: string;
  expect: { error?: string };
}

const unfoldings = [
  { solid: 'cube', params: { a: '2' } },
  { solid: 'cone', params: { r: '2', h: '3' } },
].map((solid) => ({ id: `unfolding-${solid.solid}`, tool: 'unfolding', ...solid, t: 0.6, expect: {} }));

export const QUESTIONS = [
  typed,
  formulas,
  hidden,
  measures,
  nets,
  paths,
  sections,
  spheres,
  unfoldings,
].flat() as Question[];
