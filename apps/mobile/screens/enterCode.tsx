import { routes } from "@bothways/core/contract/routes";
import { INVITE_CODE_LENGTH } from "@bothways/core/limits";

import { CodeField } from "@/components/form/codeField";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useHome } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import { RETURN_TO_ROOT, type ScreenProps } from "@/navigation/routes";

export const EnterCodeScreen = ({ route }: ScreenProps<"EnterCode">) => {
  const { couple } = useHome();
  const joinCouple = useApiWrite("joinCouple", ["couple"]);
  const finishScreen = useFinishScreen();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: routes.joinCouple.body,
    defaultValues: { code: route.params?.code ?? "" },
    onSubmit: async (body) => {
      await joinCouple({ body });
      finishScreen(RETURN_TO_ROOT);
    },
  });

  return (
    <Screen
      title="Enter your partner's code"
      description="They'll find it in their app."
      footer={<Button label="Join" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <form.Field name="code">
        {(field) => (
          <CodeField
            label="Invite code"
            type="alphanumeric"
            length={INVITE_CODE_LENGTH}
            onFilled={submitForm}
            submitError={submitError}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      {couple && (
        <Text variant="description">
          Your goal, any gift you've wrapped and your membership come with you. Earlier notes and
          photos stay private.
        </Text>
      )}
    </Screen>
  );
};
