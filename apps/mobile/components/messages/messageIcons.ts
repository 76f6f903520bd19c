import type { MessageKind } from "@bothways/core/contract/messages";

import type { IconName } from "../ui/icon";

export const MESSAGE_ICONS: Record<MessageKind, IconName> = {
  nudge: "bell",
  cheer: "heart",
  drawing: "edit-2",
  picture: "camera",
  hintRequest: "help-circle",
  hintAnswer: "gift",
};
