import { useEffect } from "react";
import { View } from "react-native";

import { InviteCard } from "@/components/couple/inviteCard";
import { SetupLinks } from "@/components/couple/setupLinks";
import { UnpairedBanner } from "@/components/couple/unpairedBanner";
import { QueryFallback } from "@/components/error/queryFallback";
import { LegalLinks } from "@/components/membership/legalLinks";
import { PlanPicker } from "@/components/membership/planPicker";
import { Banner } from "@/components/ui/banner";
import { type Fact, FactList } from "@/components/ui/factList";
import { Screen } from "@/components/ui/screen";
import { useHome, useServices } from "@/data/contexts";
import { useClientConfig } from "@/data/hooks/api";
import { useHasMembership, useHomeQuery } from "@/data/hooks/home";
import type { ScreenProps } from "@/navigation/routes";

// The partner's purchase clears this screen even where the event stream is blocked.
const POLL_INTERVAL_MS = 3000;

const BENEFITS: Fact[] = [
  { icon: "check", text: "A weekly goal each, at your own pace" },
  { icon: "heart", text: "Cheers, nudges, drawings and photos" },
  { icon: "gift", text: "A surprise to unwrap when you finish" },
];

const Plans = () => {
  const { membership } = useServices();
  const { data: config, error, refetch } = useClientConfig();
  if (!config) return <QueryFallback error={error} refetch={refetch} />;
  if (!membership || !config.purchasesAvailable) {
    return (
      <Banner
        icon="info"
        message="Purchases are unavailable: this app isn't connected to a store. Whoever runs it can give you a membership."
      />
    );
  }
  return <PlanPicker membership={membership} />;
};

export const PaywallScreen = ({ navigation, route }: ScreenProps<"Paywall" | "Renew">) => {
  const { me, partner, couple } = useHome();
  const isRenewal = route.name === "Renew";
  const hasMembership = useHasMembership();
  useHomeQuery(POLL_INTERVAL_MS);

  useEffect(() => {
    if (isRenewal && hasMembership) navigation.goBack();
  }, [hasMembership, isRenewal, navigation]);

  return (
    <Screen
      title={isRenewal ? "Renew to carry on" : "One membership for two"}
      description={
        isRenewal
          ? "Check-ins, messages and gifts need a membership. Your history stays yours either way."
          : "Only one of you pays, and you both get everything."
      }
    >
      {!isRenewal && couple?.inviterId !== me.id && (
        <Banner
          icon="clock"
          message="Waiting for your partner's membership. You can also get it yourself."
        />
      )}
      <UnpairedBanner />
      <FactList facts={BENEFITS} />
      <Plans />
      {couple && !partner && <InviteCard couple={couple} />}
      <View className="flex-row flex-wrap justify-center">
        <LegalLinks />
        {!isRenewal && <SetupLinks />}
      </View>
    </Screen>
  );
};
