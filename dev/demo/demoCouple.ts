import { addCalendarDays, addCalendarWeeks, getWeekStart } from "@bothways/core/calendar/dates";
import { getInstant, getLocalDate } from "@bothways/core/calendar/zones";
import { UserEntity } from "@bothways/db/entities/accounts";
import { MessageEntity } from "@bothways/db/entities/messages";
import { createHttpApp } from "@bothways/server/http/app";
import { createUserContext } from "@bothways/server/userContext";
import { deleteAccount } from "@bothways/server/users/service";
import { buyMembership, pairUsers, signInUser } from "@bothways/test/server/scenarios";
import { addYears } from "date-fns/addYears";
import { max } from "date-fns/max";
import { subMinutes } from "date-fns/subMinutes";

import { openListener } from "../lib/listener";
import type { Backend } from "../server/backend";
import { omitSignInLimits } from "../server/rateLimits";
import { createDemoActions } from "./actions";
import { listDemoWeeks, PAST_WEEK_COUNT, WEEKDAYS } from "./history";

export const DEMO_EMAILS = ["alex@demo.example", "sam@demo.example"] as const;

// The id is fixed, so that the message's presence shows that the history is complete.
const LAST_MESSAGE_ID = "00000000-0000-4000-8000-000000000001";
const LAST_MESSAGE_AGE_MINUTES = 2;

/** Replays the history up to the backend's time, through a second API whose clock only this function moves. */
const replayHistory = async ({ context, mailbox }: Backend, timezone: string) => {
  const endTime = context.clock.now();
  const firstMonday = addCalendarWeeks(
    getWeekStart(getLocalDate(endTime, timezone)),
    -PAST_WEEK_COUNT,
  );
  let now = getInstant({ date: firstMonday, time: "08:00", timezone });

  const listener = await openListener({ port: 0 });
  listener.setHandler(createHttpApp({ ...omitSignInLimits(context), clock: { now: () => now } }));
  try {
    const server = { url: listener.url, mailbox };
    const inviter = await signInUser(server, {
      email: DEMO_EMAILS[0],
      displayName: "Alex",
      timezone,
    });
    const joiner = await signInUser(server, {
      email: DEMO_EMAILS[1],
      displayName: "Sam",
      timezone,
    });
    await pairUsers(inviter, joiner);
    await buyMembership(inviter, addYears(now, 1));

    const alex = createDemoActions(inviter, joiner);
    const sam = createDemoActions(joiner, inviter);
    for (const [weekIndex, events] of listDemoWeeks(alex, sam).entries()) {
      const monday = addCalendarWeeks(firstMonday, weekIndex);
      for (const [weekday, time, runEvent] of events) {
        const date = addCalendarDays(monday, WEEKDAYS.indexOf(weekday));
        const eventTime = getInstant({ date, time, timezone });
        if (eventTime > endTime) break;
        now = eventTime;
        await runEvent();
      }
    }

    now = max([now, subMinutes(endTime, LAST_MESSAGE_AGE_MINUTES)]);
    await alex.readMessages();
    await sam.readMessages();
    await sam.sendDrawing("heart", LAST_MESSAGE_ID);
  } finally {
    listener.close();
  }
};

/** Creates Alex and Sam with their history, unless they have it and are still that couple. */
export const ensureDemoCouple = (backend: Backend, timezone: string) =>
  // The timer would settle the couple at the present time while its past is still being written.
  backend.jobRunner.runWithJobsStopped(async () => {
    const { context } = backend;
    const { manager } = context.database;

    const alex = await manager.findOneBy(UserEntity, { email: DEMO_EMAILS[0] });
    const lastMessage = await manager.findOneBy(MessageEntity, { id: LAST_MESSAGE_ID });
    if (alex?.coupleId && alex.coupleId === lastMessage?.coupleId) return;

    for (const email of DEMO_EMAILS) {
      const user = await manager.findOneBy(UserEntity, { email });
      if (user) await deleteAccount(createUserContext(context, { ...user, partnerId: null }));
    }
    await replayHistory(backend, timezone);
  });
