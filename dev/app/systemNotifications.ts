import { type Notice, noticeSchema } from "@bothways/core/contract/notices";
import * as Notifications from "expo-notifications";

const ANDROID_CHANNEL_ID = "notices";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Resolves to false if the user has denied notifications. */
export const requestPermission = async () => {
  // Android 13 and later show the permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "From your partner",
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Android's prompt backgrounds the app, and each return to the foreground registers again.
  const { status, granted } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.UNDETERMINED) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
};

export const showNotification = async (notice: Notice) => {
  await Notifications.scheduleNotificationAsync({
    content: { title: notice.title, body: notice.body, data: notice },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
};

/** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
export const subscribeToTaps = (onTap: (notice: Notice) => void) => {
  const reportTap = ({ notification }: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    onTap(noticeSchema.parse(notification.request.content.data));
  };

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
};
