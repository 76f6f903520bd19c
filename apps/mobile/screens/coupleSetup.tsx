import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { Logo } from "@/components/auth/logo";
import { SetupLinks } from "@/components/couple/setupLinks";
import { SubmitButton } from "@/components/form/submitButton";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useHome } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import type { ScreenProps } from "@/navigation/routes";

export const CoupleSetupScreen = ({ navigation }: ScreenProps<"CoupleSetup">) => {
  const { me, hasHistory } = useHome();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useApiWrite("createCouple", ["couple"]),
  });

  return (
    <Screen
      footer={
        <>
          <SubmitButton
            label="Invite my partner"
            isLoading={isPending}
            error={error}
            onPress={() => mutate({})}
          />
          <Button
            variant="outline"
            label="I have a code"
            onPress={() => navigation.navigate("EnterCode")}
          />
          <SetupLinks />
        </>
      }
    >
      <View className="grow justify-center gap-2">
        <Logo />
        <Text variant="title" className="pt-4 text-center">
          {hasHistory ? "Whenever you're ready" : `It takes two, ${me.displayName}`}
        </Text>
        <Text className="text-center text-muted-foreground">
          {hasHistory
            ? "Everything you wrote is still yours."
            : "One of you invites, and the other joins."}
        </Text>
      </View>
    </Screen>
  );
};
