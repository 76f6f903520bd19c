import { type NavigatorScreenParams, StackActions } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabParams = {
  UsTab: undefined;
  HistoryTab: undefined;
  RecapsTab: undefined;
  SettingsTab: undefined;
};

export type StackParams = {
  Welcome: undefined;
  CheckMail: undefined;

  Name: undefined;
  CoupleSetup: undefined;
  Invite: undefined;
  Paywall: undefined;
  FirstGoal: undefined;
  FirstGift: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;

  EnterCode: { code: string } | undefined;
  Renew: undefined;
  NewGoal: { title: string; emoji: string; weeklyTarget: number; lengthWeeks: number } | undefined;
  JoinGoal: { goalId: string };
  EditGoal: { goalId: string };
  WrapGift: undefined;
  Gift: { giftId: string };
  EditGift: { giftId: string };
  GiftReveal: { giftId: string };
  Hints: { giftId: string; asksOnOpen?: boolean };
  Messages: undefined;
  Drawing: undefined;
  History: undefined;
  CheckIn: { checkInId: string };
  Recaps: undefined;
  Recap: { weekStart: string };
  Story: undefined;
  Settings: undefined;
  EditName: undefined;
  Notifications: undefined;
  Membership: undefined;
  Export: undefined;
  LeaveCouple: undefined;
  DeleteAccount: undefined;

  NewCheckIn: { goalId: string };
  EditCheckIn: { checkInId: string };
  Compose: { kind: "nudge" | "picture" };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export const RETURN_TO_ROOT = StackActions.popToTop();
