import { displayNameSchema } from "@bothways/core/contract/users";
import { z } from "zod";

import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { useSignOut } from "@/components/settings/useSignOut";
import { Screen } from "@/components/ui/screen";
import { useHome } from "@/data/contexts";
import { usePartnerName } from "@/data/hooks/home";
import { useUpdateProfile } from "@/data/hooks/profile";
import { getDeviceTimezone } from "@/lib/formatDates";
import type { ScreenProps } from "@/navigation/routes";

const formSchema = z.object({ displayName: displayNameSchema });

export const NameScreen = ({ route }: ScreenProps<"Name" | "EditName">) => {
  const partnerName = usePartnerName();
  const isEditing = route.name === "EditName";
  const updateProfile = useUpdateProfile();
  const finishScreen = useFinishScreen();
  const confirmSignOut = useSignOut();
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: { displayName: useHome().me.displayName ?? "" },
    onSubmit: async ({ displayName }) => {
      await updateProfile({ displayName, timezone: getDeviceTimezone() });
      if (isEditing) finishScreen();
    },
  });
  useDiscardGuard(isEditing && isEdited);

  return (
    <Screen
      title="What's your name?"
      description={`The one ${partnerName} calls you is perfect.`}
      onBack={isEditing ? undefined : confirmSignOut}
      footer={
        <SubmitButton
          label={isEditing ? "Save" : "Continue"}
          isLoading={isSubmitting}
          error={submitError}
          onPress={submitForm}
        />
      }
    >
      <form.Field name="displayName">
        {(field) => (
          <TextField
            autoFocus
            label="Your name"
            autoComplete="given-name"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={submitForm}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
    </Screen>
  );
};
