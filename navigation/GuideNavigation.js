// The navigation container, with the app-wide tasks that need to navigate.

import { NavigationContainer } from "@react-navigation/native";
import { useState } from "react";

import { useAccountSync } from "../hooks/useAccountSync.js";
import { useNotificationSync } from "../hooks/useNotificationSync.js";
import { navigationTheme } from "../theme/libraryThemes.js";
import GuideStack from "./GuideStack.js";
import { linkOptions } from "./links.js";

const documentTitle = {
  formatter: (options) =>
    options?.title ? `${options.title} · Paseo` : "Paseo",
};

function BackgroundTasks() {
  useAccountSync();
  useNotificationSync();
  return null;
}

export default function GuideNavigation() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linkOptions}
      documentTitle={documentTitle}
      onReady={() => setIsReady(true)}
    >
      <GuideStack />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
