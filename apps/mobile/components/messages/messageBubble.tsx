import type { MessageKind } from "@bothways/core/contract/messages";
import { format } from "date-fns/format";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { usePerson } from "@/data/hooks/home";
import { getEntryImage } from "@/data/hooks/media";
import { useToday } from "@/data/hooks/time";
import type { MessageEntry } from "@/data/queue/overlay";
import { formatDeviceTime, formatYearSuffix, getDeviceDate } from "@/lib/formatDates";
import { HUE_BACKGROUNDS, mergeClassNames } from "@/lib/styles";

import { ExpandablePicture } from "../media/expandablePicture";
import { Avatar } from "../people/avatar";
import { QueueStatus } from "../queue/queueStatus";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { MESSAGE_ICONS } from "./messageIcons";

const KIND_LABELS: Record<MessageKind, string> = {
  nudge: "Nudge",
  cheer: "Cheer",
  drawing: "Drawing",
  picture: "Picture",
  hintRequest: "Hint request",
  hintAnswer: "Hint",
};

const DEFAULT_TEXTS: Partial<Record<MessageKind, string>> = {
  nudge: "A little nudge",
  cheer: "Cheering you on",
  hintRequest: "Can I have a hint?",
};

const formatSentTime = (sentAt: string, today: string) => {
  const date = getDeviceDate(new Date(sentAt));
  const time = formatDeviceTime(sentAt);
  return date === today
    ? time
    : `${format(sentAt, "EEE d MMM")}${formatYearSuffix(date, today)}, ${time}`;
};

export const MessageBubble = ({
  message,
  isNew = false,
  children,
}: PropsWithChildren<{ message: MessageEntry; isNew?: boolean }>) => {
  const { isMe, hue } = usePerson(message.fromId);
  const today = useToday();
  const image = getEntryImage(message);
  const text = message.text ?? DEFAULT_TEXTS[message.kind];

  return (
    <View
      className={mergeClassNames(
        "items-start gap-2",
        isMe ? "flex-row-reverse pl-8" : "flex-row pr-8",
      )}
    >
      <View className="pt-2">
        <Avatar userId={message.fromId} isSmall />
      </View>
      <View className={mergeClassNames("flex-1 gap-1", isMe ? "items-end" : "items-start")}>
        {image && (
          <ExpandablePicture
            source={image}
            label={KIND_LABELS[message.kind]}
            className="size-40 rounded-control border border-border"
          />
        )}
        {text !== undefined && (
          <View
            className={mergeClassNames(
              "max-w-full flex-row items-center gap-2 rounded-card px-3 py-2",
              isNew ? HUE_BACKGROUNDS[hue] : "bg-muted",
            )}
          >
            {!image && <Icon name={MESSAGE_ICONS[message.kind]} size={14} />}
            <Text selectable className="shrink">
              {text}
            </Text>
          </View>
        )}
        {children}
        {message.queueItem ? (
          <QueueStatus item={message.queueItem} />
        ) : (
          <Text variant="caption" className="p-1">
            {isNew && "New · "}
            {KIND_LABELS[message.kind]} · {formatSentTime(message.sentAt, today)}
          </Text>
        )}
      </View>
    </View>
  );
};
