import { useEffect, useEffectEvent } from 'react';

/** The code of a key that an input method has taken. Safari marks it in no other way. */
const TAKEN_BY_INPUT_METHOD = 229;

const closers: (() => void)[] = [];

/** Tells whether there was one. */
export function closeTopDialog(): boolean {
  const close = closers.at(-1);
  close?.();
  return close !== undefined;
}

/** Lets the browser's Back close an open dialog, and keeps it open when Escape only cancels half-typed pinyin. */
export function useDialogKeys(visible: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!visible) return;
    const closer = () => close();
    closers.push(closer);

    // `Modal` closes as Escape comes up, by when the composition is over. Only its going down tells whose key it was.
    let composing = false;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener(
      'keydown',
      (key) => (composing = key.isComposing || key.keyCode === TAKEN_BY_INPUT_METHOD),
      options,
    );
    addEventListener('keyup', (key) => composing && key.key === 'Escape' && key.stopPropagation(), options);

    return () => {
      listening.abort();
      closers.splice(closers.indexOf(closer), 1);
    };
  }, [visible]);
}
