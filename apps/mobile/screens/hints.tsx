import type { Gift } from "@bothways/core/contract/gifts";
import { hintTextSchema } from "@bothways/core/contract/messages";
import { TEXT_LIMITS } from "@bothways/core/limits";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { useMemberAction } from "@/components/membership/useMemberAction";
import { MessageList } from "@/components/messages/messageList";
import { FixedScreen } from "@/components/ui/screen";
import { useHome } from "@/data/contexts";
import { useHasAskedToday } from "@/data/hooks/hints";
import { usePartnerName } from "@/data/hooks/home";
import { useRequestHint, useSendMessage } from "@/data/hooks/messages";
import type { ScreenProps } from "@/navigation/routes";

const answerSchema = z.object({ text: hintTextSchema.refine(Boolean, "Write a hint first.") });

const HintAnswerForm = ({ gift }: { gift: Gift }) => {
  const withMembership = useMemberAction();
  const sendMessage = useSendMessage();
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: answerSchema,
    defaultValues: { text: "" },
    resetsOnSuccess: true,
    onSubmit: ({ text }) => sendMessage({ kind: "hintAnswer", text, giftId: gift.id }),
  });
  useDiscardGuard(isEdited);

  return (
    <>
      <form.Field name="text">
        {(field) => (
          <TextField
            label="Your hint"
            placeholder="Don't give it all away"
            limit={TEXT_LIMITS.hint}
            returnKeyType="send"
            onSubmitEditing={withMembership(submitForm)}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        label="Send hint"
        isLoading={isSubmitting}
        error={submitError}
        onPress={withMembership(submitForm)}
      />
    </>
  );
};

const HintRequestButton = ({ gift, asksOnOpen }: { gift: Gift; asksOnOpen: boolean }) => {
  const withMembership = useMemberAction();
  const hasAskedToday = useHasAskedToday();
  const { mutate, isPending, error } = useMutation({ mutationFn: useRequestHint(gift) });

  useEffect(() => {
    if (asksOnOpen) mutate();
  }, [asksOnOpen, mutate]);

  return (
    <SubmitButton
      variant={hasAskedToday ? "outline" : "filled"}
      label={hasAskedToday ? "You've asked today" : "Ask for today's hint"}
      isLoading={isPending}
      error={error}
      onPress={withMembership(() => mutate())}
    />
  );
};

export const HintsScreen = ({ route }: ScreenProps<"Hints">) => {
  const { giftId, asksOnOpen = false } = route.params;
  const { me, partner, gifts } = useHome();
  const partnerName = usePartnerName();
  const bottomInset = useSafeAreaInsets().bottom;
  const wrappedGift = partner
    ? gifts.find((gift) => gift.id === giftId && gift.status === "wrapped")
    : undefined;
  const isGiver = wrappedGift?.giverId === me.id;

  const description = isGiver
    ? `${partnerName} can ask once a day. You can hint as often as you like.`
    : `You can ask ${partnerName} for one hint a day.`;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <FixedScreen
        title="Hints"
        description={wrappedGift && description}
        footer={
          wrappedGift &&
          (isGiver ? (
            <HintAnswerForm gift={wrappedGift} />
          ) : (
            <HintRequestButton gift={wrappedGift} asksOnOpen={asksOnOpen} />
          ))
        }
      >
        <MessageList
          giftId={giftId}
          emptyMessage={wrappedGift ? "No hints yet." : "This gift had no hints."}
        />
      </FixedScreen>
    </KeyboardAvoidingView>
  );
};
