import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePrefetchLists } from "@/data/hooks/api";
import { HistoryScreen } from "@/screens/history";
import { RecapsScreen } from "@/screens/recaps";
import { SettingsScreen } from "@/screens/settings";
import { UsScreen } from "@/screens/us";

import type { TabParams } from "./routes";
import { renderScreenLayout } from "./screenLayout";

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

const createTabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarLabel: ({ focused }) => (
    <Text
      allowFontScaling={false}
      className={focused ? "text-[11px] font-semibold" : "text-[11px] text-muted-foreground"}
    >
      {title}
    </Text>
  ),
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={22} color={focused ? "foreground" : "muted-foreground"} />
  ),
});

export const HomeTabs = () => {
  usePrefetchLists();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,

    tabBarLabelPosition: "below-icon",

    tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
  };

  return (
    <Tabs.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
      <Tabs.Screen name="UsTab" component={UsScreen} options={createTabOptions("Us", "heart")} />
      <Tabs.Screen
        name="HistoryTab"
        component={HistoryScreen}
        options={createTabOptions("History", "calendar")}
      />
      <Tabs.Screen
        name="RecapsTab"
        component={RecapsScreen}
        options={createTabOptions("Recaps", "book-open")}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions("Settings", "settings")}
      />
    </Tabs.Navigator>
  );
};
