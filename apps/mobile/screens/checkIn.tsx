import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { CheckInWeek } from "@/components/checkIns/checkInWeek";
import { CheerBadge, CheerButton } from "@/components/checkIns/cheer";
import { formatCheckInTime, formatCheckInTitle } from "@/components/checkIns/wording";
import { QueryFallback } from "@/components/error/queryFallback";
import { SubmitButton } from "@/components/form/submitButton";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { ExpandablePicture } from "@/components/media/expandablePicture";
import { useMemberAction } from "@/components/membership/useMemberAction";
import { Avatar } from "@/components/people/avatar";
import { QueueStatus } from "@/components/queue/queueStatus";
import { Button } from "@/components/ui/button";
import { askConfirmation } from "@/components/ui/confirmation";
import { EmptyState } from "@/components/ui/emptyState";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useCheckIn, useDeleteCheckIn } from "@/data/hooks/checkIns";
import { usePerson } from "@/data/hooks/home";
import { getEntryImage } from "@/data/hooks/media";
import type { CheckInEntry } from "@/data/queue/overlay";
import { formatDate } from "@/lib/formatDates";
import type { ScreenProps } from "@/navigation/routes";

const AuthorActions = ({ checkIn }: { checkIn: CheckInEntry }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const finishScreen = useFinishScreen();
  const deletion = useMutation({ mutationFn: useDeleteCheckIn(), onSuccess: () => finishScreen() });

  const confirmDeletion = () =>
    askConfirmation({
      title: "Delete this check-in?",
      message: "Its note and photo go too, for both of you. A week you've met stays met.",
      cancelLabel: "Keep it",
      confirmLabel: "Delete",
      onConfirm: () => deletion.mutate(checkIn),
    });

  return (
    <>
      {!checkIn.queueItem && (
        <Button
          variant="outline"
          icon="edit-2"
          label="Edit note or photo"
          onPress={withMembership(() =>
            navigation.navigate("EditCheckIn", { checkInId: checkIn.id }),
          )}
        />
      )}
      <SubmitButton
        variant="destructive"
        label="Delete check-in"
        isLoading={deletion.isPending}
        error={deletion.error}
        onPress={withMembership(confirmDeletion)}
        className="border-0"
      />
    </>
  );
};

const CheckInDetail = ({ checkIn }: { checkIn: CheckInEntry }) => {
  const author = usePerson(checkIn.userId);
  const photo = getEntryImage(checkIn);
  return (
    <Screen
      title={formatCheckInTitle(checkIn)}
      footer={author.isMe ? <AuthorActions checkIn={checkIn} /> : <CheerButton checkIn={checkIn} />}
    >
      <View className="flex-row items-center gap-3">
        <Avatar userId={checkIn.userId} />
        <View className="flex-1">
          <Text className="font-semibold">{author.label}</Text>
          <Text variant="description">
            {formatDate(checkIn.localDate, "EEEE d MMMM yyyy")} · {formatCheckInTime(checkIn)}
          </Text>
        </View>
      </View>
      {photo && <ExpandablePicture source={photo} label="Photo" size="full" hasNaturalHeight />}
      {checkIn.note !== null && (
        <Text selectable className="text-lg">
          {checkIn.note}
        </Text>
      )}
      <View className="items-start gap-2">
        <CheerBadge checkIn={checkIn} />
        {checkIn.queueItem && <QueueStatus item={checkIn.queueItem} />}
      </View>
      <CheckInWeek checkIn={checkIn} />
    </Screen>
  );
};

export const CheckInScreen = ({ route }: ScreenProps<"CheckIn">) => {
  const { checkIn, isDeleted, error, refetch } = useCheckIn(route.params.checkInId);
  if (checkIn && !isDeleted) return <CheckInDetail checkIn={checkIn} />;
  return (
    <Screen>
      {isDeleted ? (
        <EmptyState message="This check-in is no longer here." />
      ) : (
        <QueryFallback error={error} refetch={refetch} />
      )}
    </Screen>
  );
};
