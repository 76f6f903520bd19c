import { useMutation } from "@tanstack/react-query";

import { useMemberAction } from "../membership/useMemberAction";
import { showErrorToast } from "../ui/toast";
import { useComposer } from "./useComposer";

/** Returns the handler of a one-tap cheer, for one check-in or for none in particular. */
export const useCheer = (checkInId?: string) => {
  const withMembership = useMemberAction();
  const { mutate } = useMutation({ mutationFn: useComposer(), onError: showErrorToast });
  return withMembership(() => mutate({ kind: "cheer", checkInId }));
};
