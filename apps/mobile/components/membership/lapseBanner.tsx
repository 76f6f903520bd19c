import { useNavigation } from "@react-navigation/native";

import { usePeople } from "@/data/contexts";
import { useHasMembership } from "@/data/hooks/home";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";

export const LapseBanner = () => {
  const navigation = useNavigation();
  const { couple } = usePeople();
  if (useHasMembership() || !couple) return null;
  return (
    <Banner icon="lock" message="Your membership has ended. Everything is still here to read.">
      <Button variant="ghost" label="Renew" onPress={() => navigation.navigate("Renew")} />
    </Banner>
  );
};
