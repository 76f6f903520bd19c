import { ComposeBar } from "@/components/messages/composeBar";
import { MessageList } from "@/components/messages/messageList";
import { FixedScreen } from "@/components/ui/screen";
import { useHome } from "@/data/contexts";

export const MessagesScreen = () => {
  const { partner } = useHome();
  return (
    <FixedScreen title="Messages" footer={partner && <ComposeBar />}>
      <MessageList
        emptyMessage={
          partner
            ? "Nothing yet. A cheer is a good start."
            : "Messages begin once your partner joins."
        }
      />
    </FixedScreen>
  );
};
