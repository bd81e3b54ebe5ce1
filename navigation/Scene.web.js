// The wrapper of each screen in a browser. It hides a covered screen without destroying its layout,
// and returns the keyboard focus to where it was.

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { palette } from "../theme/palette.js";

// Any other presentation gives covered screens `display: none`, which resets a FlashList's scroll offset.
export const STACK_PRESENTATION = "transparentModal";

const SCENE_STYLE = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
  backgroundColor: palette.page,
};

export default function Scene({ children }) {
  const isFocused = useIsFocused();
  const lastFocusedElementRef = useRef(null);
  const hasFirstClickRef = useRef(false);

  useEffect(() => {
    hasFirstClickRef.current = false;
    if (isFocused) {
      lastFocusedElementRef.current?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  function handleFocus({ target }) {
    // Focusing an input again would reopen the on-screen keyboard.
    lastFocusedElementRef.current = target.matches("input, textarea")
      ? null
      : target;
  }

  // Screens open without a transition, so the second click of a double click would land on the new one.
  function handleClick(event) {
    if (event.detail > 1 && !hasFirstClickRef.current) {
      event.stopPropagation();
    }
    hasFirstClickRef.current = true;
  }

  return (
    <div
      style={{ ...SCENE_STYLE, visibility: isFocused ? undefined : "hidden" }}
      onFocus={handleFocus}
      onClickCapture={handleClick}
    >
      {children}
    </div>
  );
}
