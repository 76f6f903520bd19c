import { useNavigation } from "@react-navigation/native";

import { usePeople } from "@/data/contexts";
import { useHasMembership } from "@/data/hooks/home";

import { showToast } from "../ui/toast";

/** Returns a wrapper for actions that need a membership. Without one, the wrapped action opens the plans. */
export const useMemberAction = () => {
  const navigation = useNavigation();
  const hasMembership = useHasMembership();
  const { couple } = usePeople();
  return (action: () => unknown) => () => {
    if (hasMembership) action();
    else if (couple) navigation.navigate("Renew");
    else showToast("Start or join a couple first.");
  };
};
