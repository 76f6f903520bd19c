import type { Notice } from "@bothways/core/contract/notices";
import type { Push } from "@bothways/mobile/lib/push";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { controlClient } from "./controlClient";
import { requestPermission, showNotification, subscribeToTaps } from "./systemNotifications";

const TOKEN_STORAGE_KEY = "development.pushToken";
const POLL_INTERVAL_MS = 2000;

const loadDeviceToken = async () => {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local-push-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
};

const deviceToken = loadDeviceToken();

/** Resolves to this device's notices, oldest first, or to null while the server is unreachable. */
const fetchNotices = async () =>
  controlClient.get<Notice[]>("/notices", { params: { token: await deviceToken } }).then(
    ({ data }) => data.reverse(),
    () => null,
  );

/** Calls `onNotice` for each notice that the server records from now on. Returns the stop function. */
const pollNotices = (onNotice: (notice: Notice) => void) => {
  let seenCount = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const pollOnce = async () => {
    const notices = await fetchNotices();
    if (isStopped) return;
    timer = setTimeout(pollOnce, POLL_INTERVAL_MS);
    if (!notices) return;
    for (const notice of notices.slice(seenCount)) onNotice(notice);
    seenCount = notices.length;
  };

  void pollOnce();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

/** A push service that polls the development server and raises each notice as a system notification. */
export const localPush: Push = {
  register: async () =>
    (await requestPermission())
      ? { status: "registered", token: await deviceToken }
      : { status: "denied" },
  onReceive: (handler) => {
    const unsubscribeFromTaps = subscribeToTaps((notice) => handler({ notice, wasTapped: true }));
    const stopPolling = pollNotices((notice) => {
      void showNotification(notice);
      handler({ notice, wasTapped: false });
    });
    return () => {
      unsubscribeFromTaps();
      stopPolling();
    };
  },
};
