// The one transient message shown at the bottom of the screen.

import { create } from "zustand";

export const useSnackbarStore = create(() => ({ snackbar: null }));

/** `action` is an optional `{ label, onPress }`. */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

export function dismissSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
