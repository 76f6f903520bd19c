import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useHome } from "@/data/contexts";

import { Button } from "../ui/button";

/** Links shown before the tabs exist: Settings, and any history that the user has. */
export const SetupLinks = () => {
  const navigation = useNavigation();
  const screens = useHome().hasHistory
    ? (["History", "Recaps", "Settings"] as const)
    : (["Settings"] as const);
  return (
    <View className="flex-row flex-wrap justify-center">
      {screens.map((screen) => (
        <Button
          key={screen}
          variant="ghost"
          label={screen}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </View>
  );
};
