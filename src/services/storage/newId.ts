import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** A uuid that sorts by the time of its making. */
export const newId = (): string => v7({ random: getRandomValues(new Uint8Array(16)) });
