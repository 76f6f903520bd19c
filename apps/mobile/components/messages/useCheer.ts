import { useMutation } from "@tanstack/react-query";

import { useMemberAction } from "../membership/useMemberAction";
import { showErrorToast } from "../ui/toast";
import { useComposer } from "./useComposer";

const DOUBLE_TAP_INTERVAL_MS = 500;

const isDoubleTap = (previousTapAtMs: number) =>
  Date.now() - previousTapAtMs < DOUBLE_TAP_INTERVAL_MS;

/** Returns the handler of a one-tap cheer, for one check-in or for none in particular. */
export const useCheer = (checkInId?: string) => {
  const withMembership = useMemberAction();
  const { mutate, submittedAt } = useMutation({
    mutationFn: useComposer(),
    onError: showErrorToast,
  });
  return withMembership(() => {
    if (!isDoubleTap(submittedAt)) mutate({ kind: "cheer", checkInId });
  });
};
