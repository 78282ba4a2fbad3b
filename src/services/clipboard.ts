import { getStringAsync } from 'expo-clipboard';

/** The text that was last copied. It is read only when the user asks to paste. */
export const copiedText = (): Promise<string> => getStringAsync();
