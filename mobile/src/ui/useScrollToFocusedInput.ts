import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { ScrollView, View } from 'react-native';

/** Keeps the field's label in view. */
const LABEL_CLEARANCE = 32;

/** Scrolls to the focused field once the keyboard has shrunk the scroll view, which iOS does not do. */
export function useScrollToFocusedInput(): {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
} {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
