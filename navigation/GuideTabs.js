// The bottom tabs.

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../components/common/Icon.js";
import { palette } from "../theme/palette.js";
import { fonts, TAB_BAR_HEIGHT } from "../theme/tokens.js";
import { TAB_ROUTES } from "./routes/index.js";
import Scene from "./Scene";

const Tabs = createBottomTabNavigator();

export default function GuideTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_ROUTES.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: name,
            tabBarIcon: ({ focused, color }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets "Bookmarks" use the tab's padding on a 320 pt screen.
  label: {
    fontFamily: fonts.bold,
    fontWeight: "normal",
    fontSize: 11,
    lineHeight: 15,
    marginHorizontal: -4,
    maxWidth: 80,
  },
});
