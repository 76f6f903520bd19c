import { networkInterfaces } from "node:os";

import { createAppleClient } from "@bothways/server/auth/appleClient";
import { startAppleIssuer } from "@bothways/test/standIns/appleIssuer";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { CONTROLS_PATH } from "./controlSchemas";
import { runCommand, SetupError } from "./lib/command";
import { getServicePort, readEnvironment } from "./lib/environment";
import { openListener } from "./lib/listener";
import { servePage } from "./pageServer/servePage";

const APPLE_ISSUER_PATH = `${CONTROLS_PATH}/apple`;

const findLanAddress = () => {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) throw new SetupError("This computer is offline. Join your phone's network.");
  return lanInterface.address;
};

await runCommand(async (addCleanup) => {
  const environment = readEnvironment();
  const address = environment.lanAddress ?? findLanAddress();
  const listener = await openListener({
    port: getServicePort(environment, "lanApi"),
    host: address,
  });
  const apiUrl = `http://${address}:${listener.port}`;

  const appleIssuer = await startAppleIssuer();
  addCleanup(appleIssuer.close);
  // The issuer listens on loopback, so a phone reaches its page through the API's address.
  const appleProxy = createProxyMiddleware({ target: appleIssuer.settings.issuer });
  const appleClient = {
    ...(await createAppleClient(appleIssuer.settings)),
    authorizationUrl: `${apiUrl}${APPLE_ISSUER_PATH}/auth/authorize`,
  };

  const page = await servePage({ environment, addCleanup, lan: { address, apiUrl, appleClient } });
  listener.setHandler(express().use(APPLE_ISSUER_PATH, appleProxy).use(page.api));
  addCleanup(listener.close);

  console.log(`\nPhones on this network reach the API at ${apiUrl}`);
  console.log(`For sign-in codes, the clock and a partner, open ${page.url}\n`);
  await page.waitUntilExit();
});
