import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import { type App, startApp } from "./app";
import { createDisk, createImageStore, createStorage, type RunOperation } from "./disk";
import { startNetwork } from "./network";

const createUploadForm = async ({ uri }: { uri: string }) => {
  const form = new FormData();
  form.append("file", await (await fetch(uri)).blob(), "image.png");
  return form;
};

const createLockManager = () => {
  const lastTasks = new Map<string, Promise<void>>();
  return (lockName: string, task: () => Promise<void>) => {
    const result = (lastTasks.get(lockName) ?? Promise.resolve()).then(task, task);
    lastTasks.set(lockName, result);
    return result;
  };
};

const blockForever = () => new Promise<never>(() => {});

/** A device with a disk and a network of its own. Apps that run on it at once behave as browser tabs. */
export const createPhone = async (serverUrl: string, { loadsHistory = true } = {}) => {
  const disk = createDisk();
  const network = await startNetwork(serverUrl);
  const runExclusively = createLockManager();
  const writeListeners = new Set<{ owner: AbortController; listener: (key: string) => void }>();
  const apps = new Set<App>();
  const hooks = {
    /** Called before and after each disk operation. It may throw, or kill the app. */
    onDiskOperation: (_name: string) => {},
  };

  const launchApp = async (user: { id: string; token: string }) => {
    const lifetime = new AbortController();
    const killed = once(lifetime.signal, "abort").then(() => {});
    const passCheckpoint = async (name: string) => {
      if (!lifetime.signal.aborted) hooks.onDiskOperation(name);
      if (lifetime.signal.aborted) await blockForever();
    };
    const runOperation: RunOperation = async (name, operation) => {
      await setImmediate();
      await passCheckpoint(name);
      const result = operation();
      await passCheckpoint(name);
      return result;
    };
    const onWrite = (key: string) => {
      for (const { owner, listener } of writeListeners)
        if (owner !== lifetime && !owner.signal.aborted) listener(key);
    };

    const app = await startApp({
      user,
      lifetime,
      loadsHistory,
      apiUrl: network.url,
      storage: createStorage(disk, { runOperation, onWrite }),
      platform: {
        createImageStore: (userId: string) => createImageStore(disk, userId, runOperation),
        createUploadForm,
        // A browser releases the locks of a tab that closes.
        runExclusively: (lockName, task) =>
          runExclusively(lockName, () => Promise.race([task(), killed])),
        clearCachedFiles: () => runOperation("clearCachedFiles", () => {}),
        subscribeToExternalWrites: (listener: (key: string) => void) => {
          const subscription = { owner: lifetime, listener };
          writeListeners.add(subscription);
          return () => void writeListeners.delete(subscription);
        },
      },
    });
    apps.add(app);
    return app;
  };

  const killApps = () => {
    for (const app of apps) app.kill();
    apps.clear();
    writeListeners.clear();
  };

  return {
    disk,
    network,
    hooks,
    launchApp,
    restartApp: (user: { id: string; token: string }) => {
      killApps();
      return launchApp(user);
    },
    close: () => {
      killApps();
      network.close();
    },
  };
};
