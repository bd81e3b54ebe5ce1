// Runs the account sync, and opens sign-in over the current screen after a 401.

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { setApiHandlers } from "../services/apiClient.js";
import { startAccountSync } from "../stores/accountSync.js";
import { enqueueChangedPreferences } from "../stores/preferenceSync.js";
import {
  followExternalToken,
  getToken,
  saveToken,
} from "../stores/sessionStore.js";
import { useSettingsStore } from "../stores/settingsStore.js";

export function useAccountSync() {
  const navigation = useNavigation();

  useEffect(() => {
    function handleUnauthorized(rejectedToken = null) {
      const token = getToken();
      const isFromEarlierSession = rejectedToken !== token;
      if (isFromEarlierSession) {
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
  useEffect(() => followExternalToken(), []);
  useEffect(() => startAccountSync(), []);
}
