import type { Notice } from "@bothways/core/contract/notices";

import { type NoticeTapMessage, noticeTapMessageSchema } from "../controlSchemas";

// A cross-origin frame is always denied. There, the development page's lock screen shows the notices.
const isFramed = window.parent !== window;

/** Resolves to false if the user has denied notifications. It does not wait for an open prompt. */
export const requestPermission = async () => {
  if (isFramed) return true;
  if (Notification.permission === "denied") return false;
  void Notification.requestPermission();
  return true;
};

export const showNotification = async (notice: Notice) => {
  if (Notification.permission !== "granted") return;
  const notification = new Notification(notice.title, { body: notice.body });
  notification.addEventListener("click", () => {
    notification.close();
    window.focus();
    window.postMessage({ tappedNotice: notice } satisfies NoticeTapMessage);
  });
};

/** Reports taps on a system notification or on the page's lock screen. Returns the unsubscribe function. */
export const subscribeToTaps = (onTap: (notice: Notice) => void) => {
  const handleMessage = ({ data }: MessageEvent<unknown>) => {
    const message = noticeTapMessageSchema.safeParse(data).data;
    if (message) onTap(message.tappedNotice);
  };
  window.addEventListener("message", handleMessage);
  return () => window.removeEventListener("message", handleMessage);
};
