import { exactly } from '../../src/notation/quantity';
import { readSize } from '../../src/reading/readSize';
import { valueOf } from './format';

export function typed({ text }: { text: string }) {
  const reading = readSize(text);
  return reading.ok ? { length: valueOf(exactly(reading.value)) } : { error: reading.error, cause: reading.cause };
}
