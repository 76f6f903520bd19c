import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { createActiveGoal, createPairedCouple } from "../server/scenarios";
import { visitEverydayScreens } from "./screenScenarios/everyday";
import { visitFirstRunScreens } from "./screenScenarios/firstRun";
import { saveScreenshots } from "./screenScenarios/screenshots";
import { visitWeekEndScreens } from "./screenScenarios/weekEnd";
import { test } from "./support/fixtures";
import { tapButton } from "./support/phone";

const listSeriousViolations = async (page) => {
  // Legacy mode runs axe in the page itself. The default opens a second page for each run, to support frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

const inspectScreen = async (page, name, visibleText) => {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  if (process.env.SCREENSHOT_DIR) await saveScreenshots(page, process.env.SCREENSHOT_DIR, name);
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
};

for (const [title, visitScreens] of [
  ["first-run", visitFirstRunScreens],
  ["everyday", visitEverydayScreens],
  ["recap, gift and settings", visitWeekEndScreens],
] as const) {
  test(`axe finds nothing serious on the ${title} screens`, async ({ server, openPhone }) => {
    test.slow();
    await visitScreens({
      server,
      inspectScreen,
      openPhone: (options) => openPhone({ ...options, reducedMotion: "reduce" }),
    });
  });
}

test("a sheet takes focus, and returns it when Escape closes it", async ({ server, openPhone }) => {
  const { alex, sam } = await createPairedCouple(server);
  await createActiveGoal(alex, sam);
  const page = await openPhone({ user: alex });

  await tapButton(page, "Check in");
  await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
  await page.keyboard.press("Escape");

  await expect(page.getByRole("button", { name: "Check in", exact: true })).toBeFocused();
});
