import type { Message } from "@bothways/core/contract/messages";
import { MESSAGE_PHRASES } from "@bothways/core/text/phrases";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { useHome } from "@/data/contexts";
import { usePerson } from "@/data/hooks/home";
import { getRemoteImage } from "@/data/hooks/media";
import { useNow } from "@/data/hooks/time";
import { formatAge } from "@/lib/formatDates";
import { HUE_BACKGROUNDS } from "@/lib/styles";

import { Picture } from "../media/picture";
import { MESSAGE_ICONS } from "../messages/messageIcons";
import { IconButton } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export const MessagesButton = () => {
  const navigation = useNavigation();
  const { latestUnreadMessage } = useHome();
  const { hue } = usePerson(latestUnreadMessage?.fromId);
  return (
    <View className="-mr-2">
      <IconButton
        icon="message-circle"
        label={latestUnreadMessage ? "Messages, unread" : "Messages"}
        onPress={() => navigation.navigate("Messages")}
      />
      {latestUnreadMessage && (
        <View
          pointerEvents="none"
          className={`absolute top-1.5 right-1.5 size-2.5 rounded-full ${HUE_BACKGROUNDS[hue]}`}
        />
      )}
    </View>
  );
};

export const UnreadMessage = ({ message }: { message: Message }) => {
  const navigation = useNavigation();
  const sender = usePerson(message.fromId);
  const now = useNow();
  const image = getRemoteImage(message);
  const { giftId } = message;

  return (
    <Pressable
      role="button"
      onPress={() =>
        giftId ? navigation.navigate("Hints", { giftId }) : navigation.navigate("Messages")
      }
      className="flex-row items-center gap-2 rounded-control bg-muted py-1.5 pr-3 pl-1.5 active:opacity-60"
    >
      {image ? (
        <Picture source={image} label={message.kind} className="size-8 rounded-md" />
      ) : (
        <View className="size-8 items-center justify-center rounded-md bg-background">
          <Icon name={MESSAGE_ICONS[message.kind]} />
        </View>
      )}
      <Text numberOfLines={2} className="flex-1 text-sm">
        <Text className="text-sm font-semibold">{sender.name}</Text> {MESSAGE_PHRASES[message.kind]}
        {message.text && `: ${message.text}`}
      </Text>
      <Text variant="caption">{formatAge(message.sentAt, now)}</Text>
    </Pressable>
  );
};
