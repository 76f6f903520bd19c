import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useAccount, useHome } from "@/data/contexts";
import { useDeviceSync } from "@/data/hooks/device";
import { getRootScreen } from "@/data/onboarding";
import { useStore } from "@/lib/stores/useStore";
import { MOTION_DURATION_MS } from "@/lib/styles";
import { CheckInScreen } from "@/screens/checkIn";
import { ComposeScreen } from "@/screens/compose";
import { CoupleSetupScreen } from "@/screens/coupleSetup";
import { DeleteAccountScreen } from "@/screens/deleteAccount";
import { DrawingScreen } from "@/screens/drawing";
import { EditCheckInScreen } from "@/screens/editCheckIn";
import { EditGiftScreen } from "@/screens/editGift";
import { EditGoalScreen } from "@/screens/editGoal";
import { EnterCodeScreen } from "@/screens/enterCode";
import { ExportScreen } from "@/screens/export";
import { GiftScreen } from "@/screens/gift";
import { GiftRevealScreen } from "@/screens/giftReveal";
import { HintsScreen } from "@/screens/hints";
import { HistoryScreen } from "@/screens/history";
import { InviteScreen } from "@/screens/invite";
import { JoinGoalScreen } from "@/screens/joinGoal";
import { LeaveCoupleScreen } from "@/screens/leaveCouple";
import { MembershipScreen } from "@/screens/membership";
import { MessagesScreen } from "@/screens/messages";
import { NameScreen } from "@/screens/name";
import { NewCheckInScreen } from "@/screens/newCheckIn";
import { NewGoalScreen } from "@/screens/newGoal";
import { NotificationsScreen } from "@/screens/notifications";
import { PaywallScreen } from "@/screens/paywall";
import { RecapScreen } from "@/screens/recap";
import { RecapsScreen } from "@/screens/recaps";
import { SettingsScreen } from "@/screens/settings";
import { StoryScreen } from "@/screens/story";
import { WrapGiftScreen } from "@/screens/wrapGift";

import { useInviteLink, useNotices } from "./externalNavigation";
import { HomeTabs } from "./homeTabs";
import { Stack } from "./routes";
import { renderScreenLayout } from "./screenLayout";

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  // On iOS a plain transparent modal would cover the toasts, which belong to the root view.
  presentation: "containedTransparentModal",
  animation: "fade",
  animationDuration: MOTION_DURATION_MS,
};

// The swipe that goes back on iOS would take over a stroke on the canvas.
const CANVAS_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

export const SignedInStack = () => {
  const home = useHome();
  const rootScreen = getRootScreen(home, useStore(useAccount().onboarding));
  // A new key closes every pushed screen, so none outlives its setup step or its couple.
  const navigationKey = `${rootScreen} ${home.couple?.id}`;
  useDeviceSync();
  useInviteLink();
  useNotices(rootScreen === "Home");

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {rootScreen === "Name" && <Stack.Screen name="Name" component={NameScreen} />}
      {rootScreen === "CoupleSetup" && (
        <Stack.Screen name="CoupleSetup" component={CoupleSetupScreen} />
      )}
      {rootScreen === "Invite" && <Stack.Screen name="Invite" component={InviteScreen} />}
      {rootScreen === "Paywall" && <Stack.Screen name="Paywall" component={PaywallScreen} />}
      {rootScreen === "FirstGoal" && <Stack.Screen name="FirstGoal" component={NewGoalScreen} />}
      {rootScreen === "FirstGift" && <Stack.Screen name="FirstGift" component={WrapGiftScreen} />}
      {rootScreen === "Home" && <Stack.Screen name="Home" component={HomeTabs} />}

      <Stack.Group navigationKey={navigationKey}>
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="Renew" component={PaywallScreen} />
        <Stack.Screen name="NewGoal" component={NewGoalScreen} />
        <Stack.Screen name="JoinGoal" component={JoinGoalScreen} />
        <Stack.Screen name="EditGoal" component={EditGoalScreen} />
        <Stack.Screen name="WrapGift" component={WrapGiftScreen} options={CANVAS_OPTIONS} />
        <Stack.Screen name="Gift" component={GiftScreen} />
        <Stack.Screen name="EditGift" component={EditGiftScreen} options={CANVAS_OPTIONS} />
        <Stack.Screen name="GiftReveal" component={GiftRevealScreen} />
        <Stack.Screen name="Hints" component={HintsScreen} />
        <Stack.Screen name="Messages" component={MessagesScreen} />
        <Stack.Screen name="Drawing" component={DrawingScreen} options={CANVAS_OPTIONS} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="Recaps" component={RecapsScreen} />
        <Stack.Screen name="Recap" component={RecapScreen} />
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EditName" component={NameScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Membership" component={MembershipScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="LeaveCouple" component={LeaveCoupleScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>

      <Stack.Group navigationKey={navigationKey} screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="NewCheckIn" component={NewCheckInScreen} />
        <Stack.Screen name="EditCheckIn" component={EditCheckInScreen} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
