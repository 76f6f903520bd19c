/** Runs `task` while no other tab of this origin holds `lockName`. */
export const runExclusively = async (lockName: string, task: () => Promise<void>) => {
  // Web Locks exist only in a secure context, which a plain HTTP address on a LAN is not.
  await (isSecureContext ? navigator.locks.request(lockName, task) : task());
};
