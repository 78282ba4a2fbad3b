import { memo, type ComponentType } from 'react';
import useLatestCallback from 'use-latest-callback';

/** A control that is not rendered again when only its `onPress` is new, as it is at every keystroke in a size. */
export function memoControl<Props extends { onPress(): void }>(Control: ComponentType<Props>) {
  const Remembered = memo(Control) as unknown as ComponentType<Props>;
  return function MemoControl(props: Props) {
    return <Remembered {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
