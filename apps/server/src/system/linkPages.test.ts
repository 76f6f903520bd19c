import { expect, test } from "vitest";

import { renderInvitePage, renderSignInPage } from "./linkPages";

const listLinks = (page) => [...page.matchAll(/href="(.*?)"/g)].map(([, url]) => url);

test("the sign-in page hands its token to the phone app and to the web app", () => {
  expect(listLinks(renderSignInPage({ webAppUrl: "https://app.bothways.test" }, "abc"))).toEqual([
    "bothways://sign-in?token=abc",
    "https://app.bothways.test/sign-in?token=abc",
  ]);
});

test("the sign-in page has no script or redirect, whatever its token holds", () => {
  expect(renderSignInPage({}, '"><script>alert(1)</script>')).not.toMatch(/<script|http-equiv/i);
});

test("the invite page hands its normalised code to the app", () => {
  expect(listLinks(renderInvitePage({}, "k7m-2wx"))).toEqual(["bothways://join?code=K7M2WX"]);
});

test.each([
  ["sign-in", renderSignInPage({}, undefined)],
  ["invite", renderInvitePage({}, "K7M")],
])("a truncated %s link says so and still opens the app", (_name, page) => {
  expect(page).toContain("This link is incomplete");
  expect(listLinks(page)).toEqual(["bothways://"]);
});
