import { runCommand } from "./lib/command";
import { readEnvironment } from "./lib/environment";
import { servePage } from "./pageServer/servePage";

await runCommand(async (addCleanup) => {
  const page = await servePage({ environment: readEnvironment(), addCleanup });
  console.log(`\nBothways is running. Open ${page.url}\nPress Ctrl-C to stop.\n`);
  await page.waitUntilExit();
});
