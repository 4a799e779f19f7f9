import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';

/** Leaves room for the error text below the input. */
const INPUT_BOTTOM_MARGIN = 32;

/**
 * Keeps the focused input visible when the keyboard shrinks a ScrollView. iOS scrolls only at the
 * moment of the focus, which is before KeyboardAvoidingView has applied its padding.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (!hasShrunk || !contentRef.current) return;

    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(top + height + INPUT_BOTTOM_MARGIN - layout.height, 0);
        scrollViewRef.current?.scrollTo({ y });
      },
    );
  }

  return { scrollViewRef, contentRef, handleLayout };
}
