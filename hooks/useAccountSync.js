// Runs the account sync, and opens sign-in over the current screen after a 401.

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { setApiHandlers } from "../services/apiClient.js";
import { startAccountSync } from "../stores/accountSync.js";
import { enqueueChangedPreferences } from "../stores/preferenceSync.js";
import { getToken, saveToken } from "../stores/sessionStore.js";
import { useSettingsStore } from "../stores/settingsStore.js";

export function useAccountSync() {
  const navigation = useNavigation();

  useEffect(() => {
    function handleUnauthorized(rejectedToken) {
      const token = getToken();
      const hasNewerSession = token !== null && token !== rejectedToken;
      if (hasNewerSession) {
        return;
      }
      if (token) {
        saveToken(null);
      }
      navigation.navigate("SignIn");
    }
    setApiHandlers({ onUnauthorized: handleUnauthorized });
    return () => setApiHandlers({ onUnauthorized: null });
  }, [navigation]);

  useEffect(() => useSettingsStore.subscribe(enqueueChangedPreferences), []);
  useEffect(() => startAccountSync(), []);
}
