import type { ReadableGift } from "@bothways/core/contract/gifts";
import { formatGoalTitle } from "@bothways/core/text/phrases";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Pressable } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { SubmitButton } from "@/components/form/submitButton";
import { GiftContent } from "@/components/gifts/giftContent";
import { LoadedGift } from "@/components/gifts/loadedGift";
import { GIFT_BOX_AREA_HEIGHT, UnwrappingStage } from "@/components/gifts/unwrappingStage";
import { useUnwrapping } from "@/components/gifts/useUnwrapping";
import { GoAgainButton } from "@/components/goals/goAgainButton";
import { describeGoalResult } from "@/components/goals/wording";
import { useMemberAction } from "@/components/membership/useMemberAction";
import { Button } from "@/components/ui/button";
import { ButtonPair } from "@/components/ui/buttonPair";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useApiQuery } from "@/data/hooks/api";
import { useMarkGiftOpened } from "@/data/hooks/gifts";
import { usePartnerName, usePerson } from "@/data/hooks/home";
import { getRemoteImage } from "@/data/hooks/media";
import { useSendMessage } from "@/data/hooks/messages";
import type { ScreenProps } from "@/navigation/routes";

const GoalSummary = ({ goalId }: { goalId: string }) => {
  const goal = useApiQuery("getGoal", { params: { id: goalId } }).data;
  return (
    <Text variant="description" className="min-h-5 text-center">
      {goal && `${formatGoalTitle(goal)} · ${describeGoalResult(goal)}`}
    </Text>
  );
};

const RepeatGoalButton = ({ goalId }: { goalId: string }) => {
  const goal = useApiQuery("getGoal", { params: { id: goalId } }).data;
  return goal ? <GoAgainButton goal={goal} variant="outline" /> : null;
};

const OpenedGiftActions = ({ gift }: { gift: ReadableGift }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const partnerName = usePartnerName();
  const thanks = useMutation({ mutationFn: useSendMessage() });
  return (
    <>
      <SubmitButton
        icon="heart"
        label={thanks.isSuccess ? `You thanked ${partnerName}` : `Thank ${partnerName}`}
        disabled={thanks.isSuccess}
        error={thanks.error}
        onPress={withMembership(() =>
          thanks.mutate({ kind: "cheer", text: "Thank you for my gift!" }),
        )}
      />
      <ButtonPair>
        <Button
          variant="outline"
          label="See the hints"
          onPress={() => navigation.navigate("Hints", { giftId: gift.id })}
        />
        {gift.goalId !== null && <RepeatGoalButton goalId={gift.goalId} />}
      </ButtonPair>
    </>
  );
};

const Reveal = ({ gift }: { gift: ReadableGift }) => {
  const giver = usePerson(gift.giverId);
  const withMembership = useMemberAction();
  const markOpened = useMarkGiftOpened();
  const { phase, progress, unwrapGift } = useUnwrapping(gift.status === "opened");
  const image = getRemoteImage(gift);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const isContentShown = phase === "open" && (!image || isImageLoaded);

  useEffect(() => {
    if (isContentShown && gift.status === "unlocked") markOpened(gift.id);
  }, [gift.id, gift.status, isContentShown, markOpened]);

  return (
    <Screen
      footer={
        phase === "open" ? (
          <OpenedGiftActions gift={gift} />
        ) : (
          <Button
            icon="gift"
            label="Unwrap"
            disabled={phase === "unwrapping"}
            onPress={withMembership(unwrapGift)}
          />
        )
      }
    >
      <UnwrappingStage progress={progress} hue={giver.hue}>
        <Text variant="title" className="text-center">
          {giver.name} wrapped this for you
        </Text>
        {gift.goalId !== null && <GoalSummary goalId={gift.goalId} />}
      </UnwrappingStage>
      {phase !== "open" && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={phase === "unwrapping"}
          onPress={withMembership(unwrapGift)}
          style={{ height: GIFT_BOX_AREA_HEIGHT }}
        />
      )}
      {phase === "open" && (
        <Animated.View entering={gift.status === "opened" ? undefined : ZoomIn}>
          <GiftContent
            giverId={gift.giverId}
            image={image}
            text={gift.text}
            onImageLoad={() => setIsImageLoaded(true)}
          />
        </Animated.View>
      )}
    </Screen>
  );
};

export const GiftRevealScreen = ({ route }: ScreenProps<"GiftReveal">) => (
  <LoadedGift giftId={route.params.giftId}>
    {(gift) => <Reveal key={gift.id} gift={gift} />}
  </LoadedGift>
);
