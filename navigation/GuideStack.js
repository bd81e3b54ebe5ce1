// The one native stack, around the bottom tabs.

import { createNativeStackNavigator } from "@react-navigation/native-stack";

import ErrorBoundary from "../components/common/ErrorBoundary.js";
import GuideTabs from "./GuideTabs.js";
import { STACK_ROUTES } from "./routes/index.js";
import Scene, { STACK_PRESENTATION } from "./Scene";

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children, navigation, route }) {
  return (
    <Scene>
      <ErrorBoundary
        onBack={route.name === "Tabs" ? undefined : navigation.goBack}
      >
        {children}
      </ErrorBoundary>
    </Scene>
  );
}

export default function GuideStack() {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      <Stack.Screen name="Tabs" component={GuideTabs} />
      {STACK_ROUTES.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
