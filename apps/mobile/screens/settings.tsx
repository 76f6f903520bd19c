import { useNavigation } from "@react-navigation/native";
import { Linking } from "react-native";

import { InviteCard } from "@/components/couple/inviteCard";
import { LegalLinks } from "@/components/membership/legalLinks";
import { useMembershipSummary } from "@/components/membership/useMembershipSummary";
import { useSignOut } from "@/components/settings/useSignOut";
import { ButtonRow, Row, RowGroup } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useHome } from "@/data/contexts";
import { useStoreStatus } from "@/data/hooks/membership";

const CoupleSettings = () => {
  const navigation = useNavigation();
  const { partner, couple } = useHome();
  const membershipSummary = useMembershipSummary();
  const managementUrl = useStoreStatus()?.managementUrl;

  if (!couple) {
    // Billing carries on after leaving a couple.
    return managementUrl ? (
      <RowGroup>
        <ButtonRow
          icon="credit-card"
          label="Manage your membership in the store"
          onPress={() => Linking.openURL(managementUrl)}
        />
      </RowGroup>
    ) : null;
  }

  return (
    <Section title={partner ? `You and ${partner.displayName}` : "Your couple"}>
      {!partner && <InviteCard couple={couple} />}
      <RowGroup>
        {!partner && (
          <ButtonRow
            icon="user-plus"
            label="Enter a partner's code"
            onPress={() => navigation.navigate("EnterCode")}
          />
        )}
        <ButtonRow
          icon="credit-card"
          label="Membership"
          description={membershipSummary}
          onPress={() => navigation.navigate("Membership")}
        />
        <ButtonRow
          icon="user-minus"
          label="Leave the couple"
          onPress={() => navigation.navigate("LeaveCouple")}
        />
      </RowGroup>
    </Section>
  );
};

export const SettingsScreen = () => {
  const navigation = useNavigation();
  const { me } = useHome();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ButtonRow
          icon="user"
          label={me.displayName ?? "Your name"}
          description={me.email ?? "Signed in with Apple"}
          onPress={() => navigation.navigate("EditName")}
        />
        <ButtonRow
          icon="bell"
          label="Notifications and reminders"
          description={me.notificationsEnabled ? "On" : "Off"}
          onPress={() => navigation.navigate("Notifications")}
        />
        <Row
          icon="globe"
          label="Time zone"
          description={`${me.timezone.replaceAll("_", " ")} · follows your phone`}
        />
      </RowGroup>
      <CoupleSettings />
      <Section title="Account">
        <RowGroup>
          <ButtonRow
            icon="download"
            label="Export your story"
            onPress={() => navigation.navigate("Export")}
          />
          <ButtonRow icon="log-out" label="Sign out" onPress={confirmSignOut} />
          <ButtonRow
            isDestructive
            icon="trash-2"
            label="Delete your account"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
};
