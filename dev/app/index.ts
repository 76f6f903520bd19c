import { createApp } from "@bothways/mobile/createApp";
import { registerRootComponent } from "expo";

import { apiUrl } from "./controlClient";
import { localMembership } from "./localMembership";
import { localPush } from "./localPush";

registerRootComponent(createApp({ apiUrl, membership: localMembership, push: localPush }));
