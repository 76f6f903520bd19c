import type { ReadableGift } from "@bothways/core/contract/gifts";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { useApiList } from "@/data/hooks/api";
import { usePerson } from "@/data/hooks/home";
import { getRemoteImage } from "@/data/hooks/media";
import { HUE_BORDERS } from "@/lib/styles";

import { Picture } from "../media/picture";
import { Button } from "../ui/button";
import { Section } from "../ui/section";
import { Text } from "../ui/text";

const PastGift = ({ gift }: { gift: ReadableGift }) => {
  const navigation = useNavigation();
  const giver = usePerson(gift.giverId);
  const image = getRemoteImage(gift);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(giver.isMe ? "Gift" : "GiftReveal", { giftId: gift.id })}
      className="w-1/3 gap-1 p-1 active:opacity-60"
    >
      <View
        className={`aspect-square justify-center overflow-hidden rounded-control border-2 p-1 ${HUE_BORDERS[giver.hue]}`}
      >
        {image ? (
          <Picture source={image} label={`A ${gift.type}`} className="flex-1 rounded-sm" />
        ) : (
          <Text numberOfLines={4} maxFontSizeMultiplier={1.2} className="text-center text-[12px]">
            {gift.text}
          </Text>
        )}
      </View>
      <Text variant="caption" numberOfLines={2} className="text-center">
        {gift.status === "withdrawn" ? "Never opened" : `From ${giver.isMe ? "you" : giver.name}`}
      </Text>
    </Pressable>
  );
};

export const PastGifts = () => {
  const { items = [], hasNextPage, loadMore } = useApiList("listPastGifts", { query: {} });
  if (items.length === 0) return null;
  return (
    <Section title="Gifts">
      <View className="-m-1 flex-row flex-wrap">
        {items.map((gift) => gift.type !== "wrapped" && <PastGift key={gift.id} gift={gift} />)}
      </View>
      {hasNextPage && <Button variant="ghost" label="Show earlier gifts" onPress={loadMore} />}
    </Section>
  );
};
