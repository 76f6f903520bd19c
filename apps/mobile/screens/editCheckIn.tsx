import { checkInNoteSchema } from "@bothways/core/contract/checkIns";
import { TEXT_LIMITS } from "@bothways/core/limits";
import { z } from "zod";

import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { PhotoField, useIsPickingPhoto } from "@/components/media/photoField";
import { Sheet } from "@/components/ui/sheet";
import { useCheckIn, useUpdateCheckIn } from "@/data/hooks/checkIns";
import { getRemoteImage, type RemoteImage, useImageUpload } from "@/data/hooks/media";
import type { CheckInEntry } from "@/data/queue/overlay";
import type { LocalImage } from "@/lib/localImage";
import type { ScreenProps } from "@/navigation/routes";

type FormValues = { note: string; photo: RemoteImage | LocalImage | null };

const formSchema = z.object({ note: checkInNoteSchema, photo: z.custom<FormValues["photo"]>() });

const EditCheckInSheet = ({ checkIn }: { checkIn: CheckInEntry }) => {
  const updateCheckIn = useUpdateCheckIn(checkIn.id);
  const { progress, uploadImage } = useImageUpload();
  const isPickingPhoto = useIsPickingPhoto();
  const finishScreen = useFinishScreen();
  const defaultValues: FormValues = { note: checkIn.note ?? "", photo: getRemoteImage(checkIn) };
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues,
    onSubmit: async ({ note, photo }) => {
      await updateCheckIn({ note, photoKey: await uploadImage(photo) });
      finishScreen();
    },
  });
  useDiscardGuard(isEdited);

  return (
    <Sheet title="Edit check-in" hasUnsavedInput={isEdited}>
      <form.Field name="photo">
        {(field) => <PhotoField photo={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <TextField
            multiline
            label="Note"
            limit={TEXT_LIMITS.checkInNote}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        label="Save"
        disabled={isPickingPhoto}
        isLoading={isSubmitting}
        error={submitError}
        uploadProgress={progress}
        onPress={submitForm}
      />
    </Sheet>
  );
};

export const EditCheckInScreen = ({ route }: ScreenProps<"EditCheckIn">) => {
  const { checkIn } = useCheckIn(route.params.checkInId);
  return checkIn ? <EditCheckInSheet checkIn={checkIn} /> : null;
};
