// The wrapper of each screen on a phone, where the native stack hides and restores screens itself.

export const STACK_PRESENTATION = "card";

export default function Scene({ children }) {
  return children;
}
