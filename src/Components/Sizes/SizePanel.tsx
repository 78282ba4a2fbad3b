import { createRef, type Ref, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { givensOf, isFormula, symbolOf, unitOf } from '../../geometry/solids/formulas';
import type { SolidType } from '../../geometry/solids/registry';
import type { Sized } from '../../geometry/solids/types';
import { phrase } from '../../notation/phrase';
import { type Params, statedIn } from '../../reading/readSolid';
import { givenToDrop } from '../../reading/restate';
import { WrapRow } from '../Layout/WrapRow';
import { FieldTools } from './FieldTools';
import { FitChoice } from './FitChoice';
import { SizeInput } from './SizeInput';
import { SizeRefusal } from './SizeRefusal';
import { SizeSlider } from './SizeSlider';
import type { SizePreview } from './sizePreview';
import { useSizeTexts } from './useSizeTexts';

export interface SizePanelHandle {
  /** Opens the keypad on a quantity, which becomes a given if it is none. */
  give(key: string): void;
}

interface Props {
  solidType: SolidType;
  params: Params;
  /** The solid's points, whose letters name a length such as AC. */
  points?: Sized['points'];
  /** Called only with givens that make a solid. */
  onChange(params: Params): void;
  onFocusField?(key: string | null): void;
  /** With it, the field that was last touched has a slider. */
  onPreview?: SizePreview;
  ref?: Ref<SizePanelHandle>;
}

/** The fields of a solid's givens, with the reason under them for any that is refused. */
export function SizePanel({ solidType, params, points, onChange, onFocusField, onPreview, ref }: Props) {
  const sizeTexts = useSizeTexts(solidType, params, onChange);
  const { solid, texts, typed, readings, conflict, change, replace, enter, leave } = sizeTexts;
  const { kind } = solid;
  const stated = statedIn(kind, texts);
  const keys = stated.map(({ key }) => key);
  const area = useRef<View>(null);
  const [room, setRoom] = useState(0);
  const inputs = useMemo(() => kind.fields.map(() => createRef<TextInput>()), [kind]);
  const labels = useMemo(
    () =>
      stated.map((each) =>
        phrase('sizes.field', {
          name: phrase((isFormula(each) && each.shortName) || each.name),
          letter: symbolOf(each, { points }),
        }),
      ),
    [stated, points],
  );

  // Fields go by their place, which they keep when another quantity takes them over.
  const [touched, setTouched] = useState({ place: -1, focused: false });
  const focusedNow = useRef<number>(null);
  /** The place whose focus was asked for and has yet to come. Its edit is already open. */
  const awaited = useRef<number>(null);
  /** The keys that the user has given a value, the latest last. */
  const chosen = useRef<string[]>([]);
  const touchedKey: string | undefined = keys[touched.place];
  const focusedKey = (touched.focused && touchedKey) || null;
  const reportFocus = useEffectEvent((key: string | null) => onFocusField?.(key));
  useEffect(() => reportFocus(focusedKey), [focusedKey]);

  const note = (key: string) => (chosen.current = [...chosen.current.filter((each) => each !== key), key]);

  function focus(place: number) {
    focusedNow.current = place;
    setTouched({ place, focused: true });
    if (awaited.current !== place) enter();
    awaited.current = null;
  }

  function blur(place: number) {
    // The next field may have taken the focus first.
    if (focusedNow.current !== place || awaited.current !== null) return;
    focusedNow.current = null;
    setTouched({ place, focused: false });
    leave();
  }

  function give(key: string, replaced = givenToDrop(kind, keys, chosen.current, key)) {
    const place = keys.indexOf(replaced);
    note(key);
    if (key !== replaced) replace(replaced, key);
    if (focusedNow.current === place) return;
    awaited.current = place;
    inputs[place].current?.focus();
  }
  useImperativeHandle(ref, () => ({ give }));

  const slides = onPreview && touchedKey && givensOf(solid).includes(touchedKey);
  return (
    <View ref={area} collapsable={false} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <WrapRow>
        {stated.map((quantity, place) => (
          <SizeInput
            key={place}
            label={labels[place]}
            text={texts[quantity.key]}
            unit={unitOf(quantity)}
            room={room}
            refused={texts === typed && (!readings[place].ok || conflict !== null)}
            focused={quantity.key === focusedKey}
            input={inputs[place]}
            area={area}
            onChangeText={(text) => {
              note(quantity.key);
              change(quantity.key, text);
            }}
            onFocus={() => focus(place)}
            onBlur={() => blur(place)}
            onNext={keys.length > 1 ? () => inputs[(place + 1) % keys.length].current?.focus() : undefined}
            testID={`param-${quantity.key}`}
          />
        ))}
      </WrapRow>
      <SizeRefusal {...sizeTexts} solid={{ ...solid, points }} params={params} />
      <FitChoice solid={solid} params={params} onChange={onChange} />
      {touchedKey && (
        <FieldTools kind={kind} givens={keys} own={touchedKey} onReplace={(key) => give(key, touchedKey)}>
          {slides && <SizeSlider {...{ solidType, params, points, onChange, onPreview }} given={touchedKey} />}
        </FieldTools>
      )}
    </View>
  );
}
