import type { RouteBody } from "@bothways/core/contract/routes";
import { useMutation } from "@tanstack/react-query";

import { useAccount, useHome } from "../contexts";

type ProfileChanges = RouteBody<"updateMe">;

export const useUpdateProfile = () => {
  const { api, cache } = useAccount();
  return async (body: ProfileChanges) => {
    const me = await api.request("updateMe", { body });
    cache.scheduleRefresh(["couple"]);
    cache.updateHome((home) => ({ ...home, me }));
  };
};

/** Settings that save as they change. A change shows at once and reverts, with `error`, if it fails. */
export const useSettings = () => {
  const { me } = useHome();
  // The scope sends changes one at a time, in the order they were made.
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: useUpdateProfile(),
    scope: { id: "settings" },
  });
  const unsavedChanges = isPending ? variables : {};
  return {
    settings: { ...me, ...unsavedChanges },
    changeSettings: (changes: ProfileChanges) => mutate({ ...unsavedChanges, ...changes }),
    error,
  };
};

export const useDeleteAccount = () => useAccount().deleteAccount;
