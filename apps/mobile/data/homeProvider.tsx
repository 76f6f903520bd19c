import type { Home } from "@bothways/core/contract/home";
import type { PropsWithChildren } from "react";

import { HomeContext, PeopleContext } from "./contexts";

export const HomeProvider = ({ home, children }: PropsWithChildren<{ home: Home }>) => {
  const { me, partner, couple } = home;
  return (
    <HomeContext value={home}>
      <PeopleContext value={{ me, partner, couple }}>{children}</PeopleContext>
    </HomeContext>
  );
};
