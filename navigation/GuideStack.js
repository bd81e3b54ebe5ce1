// The one native stack, around the bottom tabs.

import { createNativeStackNavigator } from "@react-navigation/native-stack";

import ErrorBoundary from "../components/common/ErrorBoundary.js";
import GuideTabs from "./GuideTabs.js";
import { STACK_ROUTES } from "./routes/index.js";

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children, navigation }) {
  return <ErrorBoundary onBack={navigation.goBack}>{children}</ErrorBoundary>;
}

export default function GuideStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={GuideTabs} />
      {STACK_ROUTES.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={renderScreenLayout}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
