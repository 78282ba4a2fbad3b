import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from '../theme/theme';
import { useKeypadTarget } from './KeypadProvider';

type Props = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children' | 'testID'>;

/** The panel above a `KeypadDock`. While the keypad is open, it keeps the size fields and their message in view. */
export function KeypadScrollView({ contentContainerStyle, children, ...rest }: Props) {
  const target = useKeypadTarget();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) return;
    target?.area()?.measureLayout(content.current, (_x, top, _width, height) => {
      // Where not all of it fits, the message at the bottom matters more than the names at the top.
      const least = top + height + space.xs - view.current.height;
      const y = Math.max(least, Math.min(view.current.top, top), 0);
      if (y !== view.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }, [target]);
  useEffect(reveal, [reveal]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
