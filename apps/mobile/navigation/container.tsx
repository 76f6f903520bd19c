import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useUniwind } from "uniwind";

import { useColor } from "@/lib/styles";

export const ThemedNavigationContainer = ({ children }: PropsWithChildren) => {
  const background = useColor("background");
  const foreground = useColor("foreground");
  const colors = {
    ...DefaultTheme.colors,
    background,
    card: background,
    text: foreground,
    primary: foreground,
    border: useColor("border"),
  };
  const { theme } = useUniwind();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: theme === "dark", colors }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
};
