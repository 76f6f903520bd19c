import type { Home } from "@bothways/core/contract/home";

import { createRequiredContext } from "@/lib/requiredContext";

import type { Account } from "./account";
import type { Services } from "./services";

export const [ServicesContext, useServices] = createRequiredContext<Services>("ServicesContext");

export const [AccountContext, useAccount] = createRequiredContext<Account>("AccountContext");

/** The server's home data with the queue laid over it. */
export const [HomeContext, useHome] = createRequiredContext<Home>("HomeContext");

/** The part of the home data that rarely changes. List rows read it, so a check-in does not redraw them all. */
export const [PeopleContext, usePeople] =
  createRequiredContext<Pick<Home, "me" | "partner" | "couple">>("PeopleContext");
