import { createRef, useRef, useState } from 'react';
import type { LayoutChangeEvent, TextInput, View } from 'react-native';

/** The focus and the width of a fixed number of `SizeInput`s. `areaProps` are for the view around them and their message. */
export function useFieldRow(count: number) {
  const [inputs] = useState(() => Array.from({ length: count }, () => createRef<TextInput>()));
  const [focused, setFocused] = useState<number | null>(null);
  const [room, setRoom] = useState(0);
  const area = useRef<View>(null);

  return {
    inputs,
    focused,
    areaProps: {
      ref: area,
      collapsable: false,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setRoom(nativeEvent.layout.width),
    },
    fieldProps: (place: number) => ({
      area,
      room,
      input: inputs[place],
      focused: focused === place,
      onFocus: () => setFocused(place),
      onBlur: () => setFocused((now) => (now === place ? null : now)),
      onNext: count > 1 ? () => inputs[(place + 1) % count].current?.focus() : undefined,
    }),
  };
}
