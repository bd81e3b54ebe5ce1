// The providers around the navigation tree. The entry point hands in `services`.

import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ErrorBoundary from "./components/common/ErrorBoundary.js";
import SnackbarHost from "./components/common/SnackbarHost.js";
import { ServicesContext } from "./context/ServicesContext.js";
import { useAppStartup } from "./hooks/useAppStartup.js";
import GuideNavigation from "./navigation/GuideNavigation.js";
import { queryClient } from "./stores/queryClient.js";
import { paperTheme } from "./theme/libraryThemes.js";

export default function App({ services }) {
  const isReady = useAppStartup();
  if (!isReady) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          {/* PaperProvider would also bundle the Material icon font, which no screen uses. */}
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <GuideNavigation />
              <SnackbarHost />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
