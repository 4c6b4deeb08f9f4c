import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the hint or error under a field.
const BOTTOM_MARGIN = 32;

/**
 * Returns the ScrollView props that keep its focused input above the keyboard. iOS scrolls a
 * single-line input into view by itself, but not a multiline one.
 */
export default function useFocusedInputReveal(scrollViewRef) {
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !Keyboard.isVisible()) return;

    // The callback is not called for an input outside this scroll view.
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const minOffset = top + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) scrollView.scrollTo({ y: minOffset });
    });
  }, [scrollViewRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    onContentSizeChange: revealFocusedInput,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      revealFocusedInput();
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
