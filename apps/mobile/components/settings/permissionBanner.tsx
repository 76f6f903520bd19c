import { openSystemSettings } from "@/lib/platform/systemSettings";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import type { IconName } from "../ui/icon";

/** Explains a denied permission and links to where it can be granted. */
export const PermissionBanner = (props: { icon: IconName; message: string }) => (
  <Banner {...props}>
    {openSystemSettings && (
      <Button role="link" variant="ghost" label="Open settings" onPress={openSystemSettings} />
    )}
  </Banner>
);
