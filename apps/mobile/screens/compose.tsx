import { messageTextSchema } from "@bothways/core/contract/messages";
import { TEXT_LIMITS } from "@bothways/core/limits";
import { useStore } from "@tanstack/react-form";
import { z } from "zod";

import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { PhotoField, useIsPickingPhoto } from "@/components/media/photoField";
import { useComposer } from "@/components/messages/useComposer";
import { Sheet } from "@/components/ui/sheet";
import { Suggestions } from "@/components/ui/suggestions";
import { usePartnerName } from "@/data/hooks/home";
import type { LocalImage } from "@/lib/localImage";
import type { ScreenProps } from "@/navigation/routes";

const NUDGE_SUGGESTIONS = [
  { label: "You've got this." },
  { label: "Today's a good day for it." },
  { label: "Want some company?" },
];

const formSchema = z.object({ text: messageTextSchema, image: z.custom<LocalImage | null>() });

const DEFAULT_VALUES: { text: string; image: LocalImage | null } = { text: "", image: null };

export const ComposeScreen = ({
  route: {
    params: { kind },
  },
}: ScreenProps<"Compose">) => {
  const partnerName = usePartnerName();
  const sendMessage = useComposer();
  const isPickingPhoto = useIsPickingPhoto();
  const finishScreen = useFinishScreen();
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: async (values) => {
      await sendMessage({ kind, text: values.text, image: values.image ?? undefined });
      finishScreen();
    },
  });
  const image = useStore(form.store, (state) => state.values.image);
  const isPicture = kind === "picture";
  useDiscardGuard(isEdited);

  return (
    <Sheet
      title={isPicture ? `Send ${partnerName} a picture` : `Nudge ${partnerName}`}
      hasUnsavedInput={isEdited}
    >
      {isPicture ? (
        <PhotoField photo={image} onChange={(photo) => form.setFieldValue("image", photo)} />
      ) : (
        <Suggestions
          suggestions={NUDGE_SUGGESTIONS}
          onSelect={({ label }) => form.setFieldValue("text", (text) => `${text} ${label}`.trim())}
        />
      )}
      <form.Field name="text">
        {(field) => (
          <TextField
            multiline
            label="A few words (optional)"
            limit={TEXT_LIMITS.messageText}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        label={`Send ${kind}`}
        disabled={isPicture && (!image || isPickingPhoto)}
        isLoading={isSubmitting}
        error={submitError}
        onPress={submitForm}
      />
    </Sheet>
  );
};
