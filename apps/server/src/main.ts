import { createDependencies } from "./process/dependencies";
import { loadEnvironment, serverEnvironmentSchema } from "./process/environment";
import { runProgram } from "./process/runProgram";
import { startProcess } from "./process/startProcess";

await runProgram(async () => {
  const environment = loadEnvironment(serverEnvironmentSchema);
  await startProcess(environment, await createDependencies(environment));
});
