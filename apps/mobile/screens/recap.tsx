import { QueryFallback } from "@/components/error/queryFallback";
import { MessageBubble } from "@/components/messages/messageBubble";
import { RecapHalf } from "@/components/recaps/recapHalf";
import { getRecapHeadline } from "@/components/recaps/wording";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useApiQuery } from "@/data/hooks/api";
import { usePartnerName } from "@/data/hooks/home";
import { formatWeekRange } from "@/lib/formatDates";
import type { ScreenProps } from "@/navigation/routes";

export const RecapScreen = ({
  route: {
    params: { weekStart },
  },
}: ScreenProps<"Recap">) => {
  const { data: recap, error, refetch } = useApiQuery("getRecap", { params: { weekStart } });
  const partnerName = usePartnerName();

  if (!recap) {
    return (
      <Screen title="Recap" description={formatWeekRange(weekStart)}>
        <QueryFallback error={error} refetch={refetch} />
      </Screen>
    );
  }

  return (
    <Screen title={getRecapHeadline(recap, partnerName)} description={formatWeekRange(weekStart)}>
      {recap.partners.map((half) => (
        <RecapHalf key={half.userId} half={half} />
      ))}
      {recap.messages.length > 0 && (
        <Section title="Between you">
          {recap.messages.map((message) => (
            <MessageBubble key={message.id} message={message} />
          ))}
        </Section>
      )}
    </Screen>
  );
};
