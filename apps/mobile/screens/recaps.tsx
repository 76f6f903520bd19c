import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { QueryFallback } from "@/components/error/queryFallback";
import { LapseBanner } from "@/components/membership/lapseBanner";
import { ConnectionBanner } from "@/components/queue/connectionBanner";
import { RecapCard } from "@/components/recaps/recapCard";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { List } from "@/components/ui/list";
import { FixedScreen } from "@/components/ui/screen";
import { useApiList } from "@/data/hooks/api";

const RecapList = () => {
  const navigation = useNavigation();
  const { items, error, refetch, loadMore } = useApiList("listRecapSummaries", { query: {} });

  if (!items) return <QueryFallback error={error} refetch={refetch} className="px-4" />;
  if (items.length === 0) {
    return (
      <EmptyState message="A recap arrives each Monday, once a goal's first week is over.">
        <Button variant="outline" label="Back to this week" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={(recap) => recap.weekStart}
      renderItem={({ item }) => <RecapCard recap={item} />}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};

export const RecapsScreen = () => {
  const navigation = useNavigation();
  return (
    <FixedScreen
      title="Recaps"
      action={
        <Button
          variant="outline"
          icon="grid"
          label="Our story"
          onPress={() => navigation.navigate("Story")}
          className="-my-1.5"
        />
      }
    >
      <View className="gap-2 px-4 pb-2">
        <ConnectionBanner />
        <LapseBanner />
      </View>
      <RecapList />
    </FixedScreen>
  );
};
