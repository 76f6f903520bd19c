import { Linking, View } from "react-native";

import { useClientConfig } from "@/data/hooks/api";

import { Button } from "../ui/button";

const LegalLink = ({ label, url }: { label: string; url: string | null | undefined }) =>
  url ? (
    <Button role="link" variant="ghost" label={label} onPress={() => Linking.openURL(url)} />
  ) : null;

export const LegalLinks = () => {
  const config = useClientConfig().data;
  return (
    <View className="flex-row flex-wrap justify-center">
      <LegalLink label="Terms" url={config?.termsUrl} />
      <LegalLink label="Privacy" url={config?.privacyUrl} />
    </View>
  );
};
