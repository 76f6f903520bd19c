import { useHome } from "@/data/contexts";

import { Banner } from "../ui/banner";

export const UnpairedBanner = () => {
  const { partner, hasHistory } = useHome();
  // History takes a partner to make, so history with no partner means that the couple has split.
  if (partner || !hasHistory) return null;
  return (
    <Banner icon="user" message="You're no longer paired. Everything you wrote is still yours." />
  );
};
