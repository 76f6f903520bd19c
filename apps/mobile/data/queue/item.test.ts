import { createPhone } from "@bothways/test/offline/phone";
import { VERSION_1_ENTRIES } from "@bothways/test/offline/storedFormats";
import { expect, onTestFinished, test } from "vitest";

const launchWithEntries = async (entries) => {
  const phone = await createPhone("");
  onTestFinished(phone.close);
  phone.network.disconnect();
  for (const [key, value] of entries) phone.disk.values.set(key, JSON.stringify(value));
  const { queue } = await phone.launchApp({ id: "alex", token: "token" });
  return { queue, disk: phone.disk };
};

test("items stored in format version 1 load, oldest first", async () => {
  const { queue } = await launchWithEntries(Object.entries(VERSION_1_ENTRIES).reverse());
  expect(queue.getState()).toEqual(Object.values(VERSION_1_ENTRIES));
});

test("an item in an unknown format is skipped and stays on the disk", async () => {
  const [key, item] = Object.entries(VERSION_1_ENTRIES)[0];
  const { queue, disk } = await launchWithEntries([[key, { ...item, formatVersion: 2 }]]);

  expect(queue.getState()).toEqual([]);
  expect(disk.values.has(key)).toBe(true);
});
