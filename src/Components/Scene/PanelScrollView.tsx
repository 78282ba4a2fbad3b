import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';
import { space } from '../../theme/theme';
import { useKeypadTarget } from '../Sizes/KeypadProvider';

type End = 'top' | 'bottom';

/** Scrolls as little as will show a part of the panel. `end` says which end to show of a part that does not fit. */
type Reveal = (part: View | null | undefined, end: End) => void;

const RevealContext = createContext<Reveal>(() => {});

export const useReveal = (): Reveal => useContext(RevealContext);

/** A part of the panel that is scrolled into view when it first appears, if that is `wanted`. */
export function Revealed({ wanted, children }: { wanted: boolean; children: ReactNode }) {
  const reveal = useReveal();
  const part = useRef<View>(null);
  const isDue = useRef(wanted);
  function laidOut() {
    if (isDue.current) reveal(part.current, 'top');
    isDue.current = false;
  }
  return (
    <View ref={part} collapsable={false} onLayout={laidOut}>
      {children}
    </View>
  );
}

/** A part of the panel that is scrolled into view whenever it is laid out. */
export function KeptInView({ end, ...rest }: { end: End } & Pick<ViewProps, 'style' | 'children'>) {
  const reveal = useReveal();
  const part = useRef<View>(null);
  return <View ref={part} collapsable={false} onLayout={() => reveal(part.current, end)} {...rest} />;
}

interface Props extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children' | 'testID'> {
  /** The height to which it may grow in order to show all that belongs to the fields. */
  mostRoom: number;
}

/** The panel above a `KeypadDock`. While the keypad is open, it keeps the size fields and what is under them in view. */
export function PanelScrollView({ style, mostRoom, contentContainerStyle, children, ...rest }: Props) {
  const target = useKeypadTarget();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const reveal = useCallback<Reveal>((part, end) => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_x, top, _width, height) => {
      const least = top + height + space.xs - view.current.height;
      const now = view.current.top;
      const y = end === 'top' ? Math.min(Math.max(now, least), top) : Math.max(Math.min(now, top), least);
      if (y === now) return;
      view.current.top = y;
      scroller.current?.scrollTo({ y, animated: end === 'top' });
    });
  }, []);
  // It only grows while the keypad is open, so that the figure does not jump as a message comes and goes.
  const [needed, setNeeded] = useState(0);
  if (!target && needed > 0) setNeeded(0);
  const revealFields = useCallback(() => {
    target?.area()?.measure((_x, _y, _width, height) => setNeeded((most) => Math.max(most, height + space.xs)));
    reveal(target?.area(), 'bottom');
    reveal(target?.field(), 'bottom');
  }, [reveal, target]);
  useEffect(revealFields, [revealFields]);

  return (
    <ScrollView
      ref={scroller}
      style={[style, { minHeight: Math.min(needed, mostRoom) }]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealFields();
      }}
      onContentSizeChange={revealFields}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
