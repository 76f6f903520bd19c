import { APP_PATHS } from "@bothways/core/appLinks";
import { SignInChallengeEntity, UserEntity } from "@bothways/db/entities/accounts";
import { CoupleEntity } from "@bothways/db/entities/couples";
import { findSession } from "@bothways/db/sql/findSession";
import type { ServerContext } from "@bothways/server/context";
import { hashToken } from "@bothways/server/lib/secrets";
import { getLinkToken, type ReceivedMail } from "@bothways/test/standIns/mailbox";

import type { InboxItem, PageState, PhoneState } from "../pageContract";
import type { Backend } from "../server/backend";
import type { PhoneTracker } from "./phones";

const MAX_MAILS_PER_PHONE = 5;

const findSessionUser = async ({ database: { manager } }: ServerContext, token?: string) => {
  const session = token && (await findSession(manager, hashToken(token)));
  return session ? manager.findOneBy(UserEntity, { id: session.userId }) : null;
};

const toMailItem = async (
  { clock, database }: ServerContext,
  { to, subject, code, link }: ReceivedMail,
): Promise<InboxItem> => {
  const token = getLinkToken(link);
  const challenge = await database.manager.findOneBy(SignInChallengeEntity, {
    tokenHash: hashToken(token),
  });
  return {
    title: subject,
    detail: to,
    code,
    appPath: `/${APP_PATHS.signIn}?token=${token}`,
    isUsable: challenge !== null && challenge.expiresAt > clock.now(),
  };
};

/** Returns the invite of the session's user while they wait for a partner, or null. */
const findInviteItem = async (
  context: ServerContext,
  sessionToken: string,
): Promise<InboxItem | null> => {
  const { manager } = context.database;
  const inviter = await findSessionUser(context, sessionToken);
  const couple =
    inviter?.coupleId && (await manager.findOneBy(CoupleEntity, { id: inviter.coupleId }));
  if (!couple || couple.pairedAt) return null;
  return {
    title: "Join me on Bothways",
    detail: `From ${inviter.displayName ?? inviter.email}`,
    code: couple.inviteCode,
    appPath: `/${APP_PATHS.join}?code=${couple.inviteCode}`,
    isUsable: couple.inviteExpiresAt > context.clock.now(),
  };
};

const readPhoneState = async (
  { context, mailbox, pushRecorder }: Backend,
  { sessionTokensByOrigin, originsByEmail }: PhoneTracker,
  origin: string,
): Promise<PhoneState> => {
  const user = await findSessionUser(context, sessionTokensByOrigin.get(origin));
  const invites = [...sessionTokensByOrigin]
    .filter(([otherOrigin]) => otherOrigin !== origin)
    .map(([, sessionToken]) => findInviteItem(context, sessionToken));
  // A mail that neither phone asked for is listed for both.
  const mails = mailbox
    .listMails()
    .filter(({ to }) => (originsByEmail.get(to) ?? origin) === origin)
    .slice(0, MAX_MAILS_PER_PHONE)
    .map((mail) => toMailItem(context, mail));
  const items = (await Promise.all([...invites, ...mails])).filter((item) => item !== null);

  return {
    origin,
    user: user && { displayName: user.displayName, hue: user.hue },
    notices: user?.pushToken ? pushRecorder.listNotices(user.pushToken) : [],
    inbox: items.filter((item, index) => item.isUsable || index === 0),
  };
};

export const readPageState = async (
  backend: Backend,
  phones: PhoneTracker,
): Promise<PageState> => ({
  now: backend.context.clock.now().toISOString(),
  purchaseOutcome: backend.purchases.outcome,
  phones: await Promise.all(
    phones.origins.map((origin) => readPhoneState(backend, phones, origin)),
  ),
});
