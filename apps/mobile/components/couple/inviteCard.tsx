import type { Couple } from "@bothways/core/contract/couples";
import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { setStringAsync } from "expo-clipboard";
import { Share, View } from "react-native";

import { useApiWrite } from "@/data/hooks/api";
import { useNow } from "@/data/hooks/time";

import { SubmitButton } from "../form/submitButton";
import { Button } from "../ui/button";
import { ButtonPair } from "../ui/buttonPair";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { showToast } from "../ui/toast";

const copyText = async (text: string, confirmation: string) => {
  if (await setStringAsync(text)) showToast(confirmation);
};

const shareInvite = ({ inviteCode, inviteUrl }: Couple) => {
  const message = `Join me on Bothways. Our code is ${inviteCode}\n${inviteUrl}`;
  // Most desktop browsers have no share sheet.
  Share.share({ message }).catch(() => copyText(message, "Invite copied"));
};

export const InviteCard = ({ couple }: { couple: Couple }) => {
  const renewal = useMutation({ mutationFn: useApiWrite("renewInvite", ["couple"]) });
  const isExpired = new Date(couple.inviteExpiresAt) <= useNow();

  if (isExpired) {
    return (
      <Card>
        <Text variant="heading">Your invite code has run out</Text>
        <SubmitButton
          variant="outline"
          icon="refresh-cw"
          label="Get a new code"
          isLoading={renewal.isPending}
          error={renewal.error}
          onPress={() => renewal.mutate({})}
        />
      </Card>
    );
  }

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="heading">Your invite code</Text>
        <Text variant="description">
          Your partner can join with it until {format(couple.inviteExpiresAt, "d MMMM")}.
        </Text>
      </View>
      <View className="rounded-cell bg-muted py-3">
        <Text
          selectable
          testID="invite-code"
          allowFontScaling={false}
          className="text-center text-[32px] font-semibold tracking-[8px]"
        >
          {couple.inviteCode}
        </Text>
      </View>
      <ButtonPair>
        <Button
          variant="outline"
          icon="share"
          label="Share invite"
          onPress={() => shareInvite(couple)}
        />
        <Button
          variant="outline"
          icon="copy"
          label="Copy code"
          onPress={() => copyText(couple.inviteCode, "Code copied")}
        />
      </ButtonPair>
    </Card>
  );
};
