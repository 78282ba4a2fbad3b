import { readSize } from '../../src/exact/readSize';
import { exactly } from '../../src/notation/quantity';
import { valueOf } from './format';

export function typed({ text }: { text: string }) {
  const reading = readSize(text);
  return reading.ok ? { length: valueOf(exactly(reading.value)) } : { error: reading.error, cause: reading.cause };
}
