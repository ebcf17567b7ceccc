import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

// Leaves room for the hint or error below the input.
const FIELD_MARGIN = 32;

/** Scrolls down as far as is needed to show the focused input, if `scrollView` holds it. */
export function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) return;
  const inputBottom = input.getBoundingClientRect().bottom + FIELD_MARGIN;
  const viewport = scrollView.getBoundingClientRect();
  if (inputBottom <= viewport.bottom) return;
  scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
}

/** A ScrollView that keeps the focused input in view when the keyboard makes it shorter. */
export function FieldScrollView({ ref, onLayout, ...props }) {
  const scrollRef = useRef();
  useImperativeHandle(ref, () => scrollRef.current, []);

  function handleLayout(event) {
    onLayout?.(event);
    // Android's ScrollView does this itself.
    if (Platform.OS === 'ios') scrollToFocusedInput(scrollRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  );
}
