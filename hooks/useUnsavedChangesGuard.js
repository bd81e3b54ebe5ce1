// Asks before unsaved changes are discarded by any back action, or by closing a browser tab.

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

function preventUnload(event) {
  event.preventDefault();
}

/** `requestConfirmation` comes from `useConfirmation`. */
export function useUnsavedChangesGuard(hasUnsavedChanges, requestConfirmation) {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      title: "Leave without saving?",
      message: "Your changes haven't been saved.",
      confirmLabel: "Discard changes",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) {
      return undefined;
    }
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);
}
