/** Rejects where the user refuses, and on a page that is not secure, which has no clipboard. */
export const copiedText = async (): Promise<string> => navigator.clipboard.readText();
