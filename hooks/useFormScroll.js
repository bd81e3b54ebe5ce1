// Scrolls a form to a field: on request, and when the keyboard opens over the focused input.

import { useCallback, useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// Keeps the label above an input visible.
const TOP_CLEARANCE = 36;
// The action bar sits between the form and the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** Attach `scrollViewRef` to the ScrollView and `contentRef` to its only child. */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_CLEARANCE) }),
    );
  }, []);

  useEffect(() => {
    function handleKeyboardShow({ endCoordinates }) {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureInWindow((_left, top, _width, height) => {
        if (top + height > endCoordinates.screenY - KEYBOARD_CLEARANCE) {
          scrollToView(input);
        }
      });
    }
    const subscription = Keyboard.addListener(
      "keyboardDidShow",
      handleKeyboardShow,
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return { scrollViewRef, contentRef, scrollToView };
}
