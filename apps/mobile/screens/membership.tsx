import { Linking, View } from "react-native";

import { RestoreButton } from "@/components/membership/restoreButton";
import { useMembershipSummary } from "@/components/membership/useMembershipSummary";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/data/contexts";
import { useHasMembership } from "@/data/hooks/home";
import { useStoreStatus } from "@/data/hooks/membership";
import type { ScreenProps } from "@/navigation/routes";

export const MembershipScreen = ({ navigation }: ScreenProps<"Membership">) => {
  const { membership } = useServices();
  const hasMembership = useHasMembership();
  const managementUrl = useStoreStatus()?.managementUrl;
  const summary = useMembershipSummary();

  return (
    <Screen
      title="Membership"
      description="One membership covers you both. It stays with whoever bought it."
    >
      <RowGroup>
        <Row
          icon={hasMembership ? "check-circle" : "lock"}
          label={hasMembership ? "Active" : "Not active"}
          description={summary}
        />
      </RowGroup>
      <View className="gap-2">
        {!hasMembership && (
          <Button label="See the plans" onPress={() => navigation.navigate("Renew")} />
        )}
        {managementUrl ? (
          <Button
            role="link"
            variant="outline"
            icon="external-link"
            label="Manage in the store"
            onPress={() => Linking.openURL(managementUrl)}
          />
        ) : null}
        {membership && <RestoreButton membership={membership} />}
      </View>
    </Screen>
  );
};
