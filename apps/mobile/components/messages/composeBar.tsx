import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useMemberAction } from "../membership/useMemberAction";
import { Button, IconButton } from "../ui/button";
import { MESSAGE_ICONS } from "./messageIcons";
import { useCheer } from "./useCheer";

export const ComposeBar = ({ cheeredCheckInId }: { cheeredCheckInId?: string }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const sendCheer = useCheer(cheeredCheckInId);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        icon={MESSAGE_ICONS.cheer}
        label="Cheer"
        onPress={sendCheer}
        className="grow-8 px-2"
      />
      <Button
        variant="outline"
        icon={MESSAGE_ICONS.nudge}
        label="Nudge"
        onPress={withMembership(() => navigation.navigate("Compose", { kind: "nudge" }))}
        className="grow-8 px-2"
      />
      <View className="grow flex-row gap-2">
        <IconButton
          variant="outline"
          icon={MESSAGE_ICONS.drawing}
          label="Send a drawing"
          onPress={withMembership(() => navigation.navigate("Drawing"))}
          className="grow"
        />
        <IconButton
          variant="outline"
          icon={MESSAGE_ICONS.picture}
          label="Send a picture"
          onPress={withMembership(() => navigation.navigate("Compose", { kind: "picture" }))}
          className="grow"
        />
      </View>
    </View>
  );
};
