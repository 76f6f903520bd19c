import { emailSchema } from "@bothways/core/contract/auth";
import { useMutation } from "@tanstack/react-query";
import { Platform, View } from "react-native";
import { z } from "zod";

import { Logo } from "@/components/auth/logo";
import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useClientConfig } from "@/data/hooks/api";
import { useSignIn } from "@/data/hooks/signIn";

const formSchema = z.object({ email: emailSchema });

const EmailForm = () => {
  const { requestEmail } = useSignIn();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: { email: "" },
    onSubmit: ({ email }) => requestEmail(email),
  });
  return (
    <View className="gap-3">
      <form.Field name="email">
        {(field) => (
          <TextField
            label="E-mail"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitForm}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <SubmitButton
        label="Send me a sign-in link"
        isLoading={isSubmitting}
        error={submitError}
        onPress={submitForm}
      />
    </View>
  );
};

const AppleButton = () => {
  const appleConfig = useClientConfig().data?.appleSignIn;
  const { mutate, isPending, error } = useMutation({ mutationFn: useSignIn().signInWithApple });
  // Apple's reply returns through the app's URL scheme, which a browser tab cannot receive.
  if (!appleConfig || Platform.OS === "web") return null;
  return (
    <SubmitButton
      variant="outline"
      label="Continue with Apple"
      isLoading={isPending}
      error={error}
      onPress={() => mutate(appleConfig)}
    />
  );
};

export const WelcomeScreen = () => (
  <Screen
    footer={
      <>
        <EmailForm />
        <AppleButton />
        <View className="flex-row items-center justify-center gap-1.5 pt-3">
          <Icon name="lock" size={12} color="muted-foreground" />
          <Text variant="caption" className="shrink">
            No feed, no followers. Just the two of you.
          </Text>
        </View>
      </>
    }
  >
    <View className="grow justify-center gap-2">
      <Logo />
      <Text
        role="heading"
        allowFontScaling={false}
        className="pt-2 text-center text-[48px] font-black tracking-[-2px]"
      >
        Bothways
      </Text>
      <Text className="text-center text-xl font-light text-muted-foreground">
        {"Your own goals.\nEach other's company."}
      </Text>
    </View>
  </Screen>
);
