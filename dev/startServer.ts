import { once } from "node:events";

import { runCommand } from "./lib/command";
import { readEnvironment } from "./lib/environment";
import { openListener } from "./lib/listener";
import { startBackend } from "./server/backend";
import { createControlledApi } from "./server/controls";

await runCommand(async (addCleanup) => {
  const { port, databaseUrl, mediaDirectory, webDirectory } = readEnvironment();
  const listener = await openListener({ port });
  const backend = await startBackend({
    databaseUrl,
    mediaDirectory,
    publicUrl: listener.url,
    webDirectory,
    webAppUrl: webDirectory && listener.url,
  });
  addCleanup(backend.close);
  addCleanup(listener.close);

  listener.setHandler(createControlledApi(backend));
  console.log(`The Bothways API is running at ${listener.url}`);
  await once(listener.server, "close");
});
