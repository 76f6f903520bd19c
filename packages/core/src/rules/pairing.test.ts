import fc from "fast-check";
import { expect, test } from "vitest";

import { createInvite } from "./pairing";

test("an invite code has six characters, none of which looks like another", () => {
  const property = fc.property(fc.gen(), (generate) => {
    const { inviteCode } = createInvite(new Date(0), (length) => generate(fc.nat, length - 1));
    expect(inviteCode).toMatch(/^[A-Z0-9]{6}$/);
    expect(inviteCode).not.toMatch(/[0OQ1ILZSGBU]/);
  });

  fc.assert(property, { seed: 1 });
});
