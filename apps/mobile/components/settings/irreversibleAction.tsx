import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { SubmitButton } from "../form/submitButton";
import { Button } from "../ui/button";
import { askConfirmation } from "../ui/confirmation";
import { type Fact, FactList } from "../ui/factList";
import { Screen } from "../ui/screen";

type IrreversibleActionProps = {
  title: string;
  consequences: Fact[];
  confirmLabel: string;
  action: () => Promise<unknown>;
};

/** A page that says what will happen, offers an export, and asks once more before running `action`. */
export const IrreversibleAction = ({
  title,
  consequences,
  confirmLabel,
  action,
}: IrreversibleActionProps) => {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({ mutationFn: action });
  const confirmAction = () =>
    askConfirmation({
      title: `${title}?`,
      message: "This can't be undone.",
      cancelLabel: "Not now",
      confirmLabel,
      onConfirm: () => mutate(),
    });

  return (
    <Screen
      title={title}
      description="Here is what will happen."
      footer={
        <SubmitButton
          variant="destructive"
          label={title}
          isLoading={isPending}
          error={error}
          onPress={confirmAction}
        />
      }
    >
      <FactList facts={consequences} />
      <Button
        variant="outline"
        icon="download"
        label="Export your story first"
        onPress={() => navigation.navigate("Export")}
      />
    </Screen>
  );
};
