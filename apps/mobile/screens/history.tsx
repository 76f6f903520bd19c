import { getPartnerName } from "@bothways/core/text/phrases";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { CheckInRow } from "@/components/checkIns/checkInRow";
import { buildHistoryRows, type HistoryRow } from "@/components/checkIns/historyRows";
import { QueryFallback } from "@/components/error/queryFallback";
import { LapseBanner } from "@/components/membership/lapseBanner";
import { ConnectionBanner } from "@/components/queue/connectionBanner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { List } from "@/components/ui/list";
import { FixedScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmentedControl";
import { Text } from "@/components/ui/text";
import { usePeople } from "@/data/contexts";
import { useCheckIns } from "@/data/hooks/checkIns";
import { useToday } from "@/data/hooks/time";
import { formatDate, formatYearSuffix } from "@/lib/formatDates";

const MonthHeading = ({ date }: { date: string }) => {
  const today = useToday();
  return (
    <Text variant="title" className="px-4 pt-2 pb-3">
      {formatDate(date, "MMMM")}
      {formatYearSuffix(date, today)}
    </Text>
  );
};

const DayHeading = ({ date }: { date: string }) => (
  <View className="mx-4 border-t border-border py-3">
    <Text role="heading" className="text-lg text-muted-foreground">
      {formatDate(date, "EEEE")}{" "}
      <Text className="text-lg font-semibold">{formatDate(date, "d")}</Text>
    </Text>
  </View>
);

const renderRow = ({ item: row }: { item: HistoryRow }) => {
  if (row.type === "checkIn") return <CheckInRow checkIn={row.checkIn} />;
  return row.type === "month" ? <MonthHeading date={row.date} /> : <DayHeading date={row.date} />;
};

const CheckInList = ({ userId }: { userId: string | undefined }) => {
  const navigation = useNavigation();
  const { items, error, refetch, loadMore } = useCheckIns(userId);

  if (!items) return <QueryFallback error={error} refetch={refetch} className="px-4" />;
  if (items.length === 0) {
    return (
      <EmptyState message="Check-ins will gather here, day by day.">
        <Button variant="outline" label="Back to this week" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <List
      data={buildHistoryRows(items)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
    />
  );
};

export const HistoryScreen = () => {
  const { me, partner } = usePeople();
  const [filter, setFilter] = useState<"both" | "me" | "partner">("both");
  const userId = partner ? { both: undefined, me: me.id, partner: partner.id }[filter] : undefined;
  const options = [
    { value: "both", label: "Both" },
    { value: "me", label: "You" },
    { value: "partner", label: getPartnerName(partner) },
  ] as const;

  return (
    <FixedScreen title="History">
      <View className="gap-2 px-4 pb-2">
        <ConnectionBanner />
        <LapseBanner />
        {partner && (
          <SegmentedControl
            label="Whose check-ins"
            options={options}
            value={filter}
            onChange={setFilter}
          />
        )}
      </View>
      <CheckInList key={userId} userId={userId} />
    </FixedScreen>
  );
};
