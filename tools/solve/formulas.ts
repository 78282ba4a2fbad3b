import { formulasOf } from '../../src/geometry/solids/registry';
import { exactly } from '../../src/notation/quantity';
import { solidIn, valueOf, type SolidQuestion } from './format';

export const formulas = (question: SolidQuestion) =>
  Object.fromEntries(formulasOf(solidIn(question)).map(({ key, value }) => [key, valueOf(exactly(value))]));
