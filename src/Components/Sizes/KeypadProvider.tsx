import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { View } from 'react-native';
import type { TextKeystroke } from './editing';

/** The field that has the focus. */
export interface KeypadTarget {
  type(key: TextKeystroke): void;
  /** Absent where the field is the only one. */
  next?(): void;
  done(): void;
  /** The fields with their messages and slider, which must stay in view. */
  area(): View | null;
  /** The field itself, which matters most where they do not all fit. */
  field(): View | null;
}

const Target = createContext<KeypadTarget | null>(null);
const SetTarget = createContext<Dispatch<SetStateAction<KeypadTarget | null>>>(() => {});

interface Props {
  /** Called when the focus enters or leaves a field. */
  onFocusMoved?(): void;
  children: ReactNode;
}

/** Joins the size fields below it to a `KeypadDock` below it. */
export function KeypadProvider({ onFocusMoved, children }: Props) {
  const [target, setTarget] = useState<KeypadTarget | null>(null);
  useEffect(() => onFocusMoved?.(), [onFocusMoved, target]);
  return (
    <SetTarget value={setTarget}>
      <Target value={target}>{children}</Target>
    </SetTarget>
  );
}

/** Null while the keypad is closed. */
export const useKeypadTarget = () => useContext(Target);

export const useSetKeypadTarget = () => useContext(SetTarget);
