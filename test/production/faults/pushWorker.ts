// The production entry plus a `PushSender`, which the built server lacks. It posts check-in notices to PUSH_URL.
import { createDependencies } from "@bothways/server/process/dependencies";
import { loadEnvironment, serverEnvironmentSchema } from "@bothways/server/process/environment";
import { startProcess } from "@bothways/server/process/startProcess";

const environment = loadEnvironment(serverEnvironmentSchema);

await startProcess(environment, {
  ...(await createDependencies(environment)),
  pushSender: {
    sendNotice: async ({ deliveryId, notice }) => {
      if (notice.kind !== "checkIn") return;
      await fetch(String(process.env.PUSH_URL), {
        method: "POST",
        headers: { "Delivery-Id": deliveryId },
      });
    },
  },
});
