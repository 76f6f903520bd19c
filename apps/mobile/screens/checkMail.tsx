import { signInCodeSchema } from "@bothways/core/contract/auth";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_LIFETIME_MINUTES } from "@bothways/core/limits";
import { useMutation } from "@tanstack/react-query";
import { z } from "zod";

import { CodeField } from "@/components/form/codeField";
import { SubmitButton } from "@/components/form/submitButton";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/data/contexts";
import { useSignIn } from "@/data/hooks/signIn";
import { useStore } from "@/lib/stores/useStore";

const formSchema = z.object({ code: signInCodeSchema });

export const CheckMailScreen = () => {
  const { signInProgress } = useServices();
  const email = useStore(signInProgress).email ?? "";
  const { requestEmail, verifyEmail } = useSignIn();
  const resend = useMutation({
    mutationFn: requestEmail,
    onSuccess: () => showToast("A new e-mail is on its way"),
  });
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => verifyEmail({ email, code }),
  });

  return (
    <Screen
      title="Check your mail"
      description={`We sent a link and a code to ${email}. Tap the link or enter the code within ${SIGN_IN_LIFETIME_MINUTES} minutes.`}
      onBack={() => signInProgress.update({ email: null })}
      footer={<Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <form.Field name="code">
        {(field) => (
          <CodeField
            label="Sign-in code"
            type="numeric"
            length={SIGN_IN_CODE_LENGTH}
            onFilled={submitForm}
            submitError={submitError}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        variant="ghost"
        label="Send it again"
        isLoading={resend.isPending}
        error={resend.error}
        onPress={() => resend.mutate(email)}
      />
    </Screen>
  );
};
