import { useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import { type AxiosRequestConfig, create } from "axios";

import { CONTROLS_PATH } from "../controlSchemas";
import type { PageState } from "../pageContract";

const POLL_INTERVAL_MS = 1000;

const controlClient = create({ baseURL: CONTROLS_PATH });

export const usePageState = () =>
  useQuery({
    queryKey: ["pageState"],
    queryFn: async () => (await controlClient.get<PageState>("/page-state")).data,
    refetchInterval: POLL_INTERVAL_MS,
  });

/** Calls a control. The mutation stays pending until the page state has been refetched. */
export const useControl = <Result>(onResult?: (result: Result) => void) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: AxiosRequestConfig) =>
      (await controlClient.request<Result>({ method: "post", ...request })).data,
    onSuccess: (result) => onResult?.(result),
    onSettled: () => queryClient.invalidateQueries(),
  });
};

export const useHasLastControlFailed = () =>
  useMutationState({ select: ({ state }) => state.status }).at(-1) === "error";
