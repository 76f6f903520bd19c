import type { Membership, MembershipPlan } from "@bothways/mobile/lib/membership";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { addMonths } from "date-fns/addMonths";

import type { PurchaseOutcome } from "../controlSchemas";
import { controlClient } from "./controlClient";

const RECEIPT_STORAGE_KEY = "development.receipt";
const MONTHS_IN_PERIOD = { month: 1, year: 12 };

const PLANS: MembershipPlan[] = [
  { id: "yearly", title: "Yearly", price: "£29.99", period: "year" },
  { id: "monthly", title: "Monthly", price: "£3.99", period: "month" },
];

const issueReceipt = async ({ period }: MembershipPlan) => {
  const { data: clock } = await controlClient.get<{ now: string }>("/clock");
  const expiresAt = addMonths(clock.now, MONTHS_IN_PERIOD[period]);
  const { data } = await controlClient.post<{ receipt: string }>("/receipts", { expiresAt });
  return data.receipt;
};

const readLastReceipt = () => AsyncStorage.getItem(RECEIPT_STORAGE_KEY);

/** A store whose purchases end as the development server's `purchase-outcome` control says. */
export const localMembership: Membership = {
  plans: async () => PLANS,
  purchase: async (planId) => {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Unknown planId "${planId}"`);

    const { data } = await controlClient.get<{ outcome: PurchaseOutcome }>("/purchase-outcome");
    if (data.outcome === "failed") throw new Error('The purchase outcome is set to "failed"');
    if (data.outcome === "cancelled") return { outcome: "cancelled" };

    const receipt = await issueReceipt(plan);
    await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
    return { outcome: "purchased", receipt };
  },
  restore: readLastReceipt,
  status: async () => ({ receipt: await readLastReceipt(), managementUrl: null }),
};
