import { colours, Icon } from "@mitron/ui";
import { BookOpenIcon, HandIcon, SettingsIcon, ShoppingBasketIcon } from "@mitron/ui/icons";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";

const BAR_HEIGHT = 60;

const TABS = [
  { route: "index", name: "recipes", icon: BookOpenIcon },
  { route: "lessons", name: "lessons", icon: HandIcon },
  { route: "shopping", name: "shopping", icon: ShoppingBasketIcon },
  { route: "settings", name: "settings", icon: SettingsIcon },
] as const;

export function MainTabs(): ReactElement {
  const { tabs } = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.ink,
        tabBarInactiveTintColor: colours.brand,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 18, fontWeight: "600" },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, borderTopColor: colours.wash },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: tabs[name],
            tabBarAccessibilityLabel: tabs[name],
            tabBarIcon: ({ focused }) => (
              <View
                className={`h-7 w-14 items-center justify-center rounded-full ${focused ? "bg-brand" : "bg-card"}`}
              >
                <Icon glyph={icon} colour={focused ? "card" : "brand"} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
