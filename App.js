// The providers around the navigation tree. The entry point hands in `services`.

import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ErrorBoundary from "./components/common/ErrorBoundary.js";
import Icon from "./components/common/Icon.js";
import SnackbarHost from "./components/common/SnackbarHost.js";
import { ServicesContext } from "./context/ServicesContext.js";
import { useAppStartup } from "./hooks/useAppStartup.js";
import GuideNavigation from "./navigation/GuideNavigation.js";
import { queryClient } from "./stores/queryClient.js";
import { paperTheme } from "./theme/libraryThemes.js";

const paperSettings = { icon: Icon };

export default function App({ services }) {
  const isReady = useAppStartup();
  if (!isReady) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <GuideNavigation />
              <SnackbarHost />
            </ErrorBoundary>
          </PaperProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
