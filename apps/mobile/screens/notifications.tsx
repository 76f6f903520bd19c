import { ErrorMessage } from "@/components/form/errorMessage";
import { NoticeKindSettings } from "@/components/settings/noticeKindSettings";
import { PushDeniedBanner } from "@/components/settings/pushDeniedBanner";
import { QuietHoursSettings } from "@/components/settings/quietHoursSettings";
import { ReminderSettings } from "@/components/settings/reminderSettings";
import { Banner } from "@/components/ui/banner";
import { RowGroup, SwitchRow } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { usePushRegistration } from "@/data/hooks/device";
import { useSettings } from "@/data/hooks/profile";

export const NotificationsScreen = () => {
  const { settings, changeSettings, error } = useSettings();
  const isPushUnavailable = usePushRegistration()?.status === "unavailable";

  return (
    <Screen title="Notifications" footer={error && <ErrorMessage error={error} />}>
      <PushDeniedBanner />
      {isPushUnavailable && (
        <Banner
          icon="bell-off"
          message="This app isn't connected to a notification service. You'll see what's new when you open it."
        />
      )}
      <RowGroup>
        <SwitchRow
          label="Allow notifications"
          isOn={settings.notificationsEnabled}
          onChange={(notificationsEnabled) => changeSettings({ notificationsEnabled })}
        />
        {settings.notificationsEnabled && (
          <SwitchRow
            label="Discreet lock screen"
            description="Hides names, goals and messages."
            isOn={settings.discreetNotices}
            onChange={(discreetNotices) => changeSettings({ discreetNotices })}
          />
        )}
      </RowGroup>
      {settings.notificationsEnabled && (
        <>
          <ReminderSettings
            reminder={settings.reminder}
            onChange={(reminder) => changeSettings({ reminder })}
          />
          <QuietHoursSettings
            quietHours={settings.quietHours}
            onChange={(quietHours) => changeSettings({ quietHours })}
          />
          <Section title="Tell me about">
            <NoticeKindSettings
              mutedKinds={settings.mutedNoticeKinds}
              onChange={(mutedNoticeKinds) => changeSettings({ mutedNoticeKinds })}
            />
          </Section>
        </>
      )}
    </Screen>
  );
};
