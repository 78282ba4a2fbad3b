import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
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

type Props = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children' | 'testID'>;

/** The panel above a `KeypadDock`. While the keypad is open, it keeps the size fields and their message in view. */
export function PanelScrollView({ contentContainerStyle, children, ...rest }: Props) {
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
  const revealFields = useCallback(() => {
    reveal(target?.area(), 'bottom');
    reveal(target?.field(), 'bottom');
  }, [reveal, target]);
  useEffect(revealFields, [revealFields]);

  return (
    <ScrollView
      ref={scroller}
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
