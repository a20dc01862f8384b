import { ProxyError } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import * as fc from "fast-check";
import { anyLink } from "../../../core/src/links/__tests__/linkArbitraries";
import { createStoredDraft } from "../../__tests__/support/fixtures";
import { launchWithLink, receiveLink } from "../../__tests__/support/linkActions";
import { createStoredHome, SAVED_HOME } from "../../__tests__/support/openSettings";
import { renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const SIX_PERSON_LINK = `evenway://find?${"from=Brixton&".repeat(6)}`;

it.each([
  [SIX_PERSON_LINK, "A plan holds up to 5 people, so the rest were left out"],
  ["evenway://find?from=Brixton&from=Ealing&time=2027-01-15T16:00Z", "Choose a future time"],
  ["evenway://find?from=Brixton&time=2027-02-15T16:00Z", "Choose a time in the next 7 days"],
  ["evenway://find?from=Brixton&timing=arriveBy&time=six", /^The time in that link wasn’t/],
  ["evenway://find?from=Brixton&from=Ealing&access=ramp", /^An access need in that link wasn’t/],
  ["evenway://find?from=Brixton&from=28.6,77.2", /^Person 2 starts too far from London/],
])("%s opens Plan, filled in, with the reason", async (url, expectedReason) => {
  const { journeyClient } = await launchWithLink(url);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(getButton(/^Person 1, Brixton/)).toBeOnTheScreen();
  expect(journeyClient.listCandidates).not.toHaveBeenCalled();
});

it("opens Plan when the destination is too far from London", async () => {
  await launchWithLink("evenway://en-route?meet=Brixton&to=28.6,77.2");

  expect(screen.getByText("Your destination is too far from London")).toBeOnTheScreen();
});

it("does not turn an offline en-route link into a group plan", async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await receiveLink(app, "evenway://en-route?meet=51.46,-0.11&to=51.54,0.0");
  await app.setOnline(true);

  expect(screen.getByText(/Run the shortcut again/)).toBeOnTheScreen();
  expect(getButton("Find meeting points")).toBeDisabled();
});

it("opens Plan when offline, ready to search once back online", async () => {
  const app = await renderApp({ storedRecords: createStoredHome() });
  await app.setOnline(false);

  await receiveLink(app, "evenway://find?from=home&from=current");
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  await app.setOnline(true);

  expect(screen.queryByText(/^No connection/)).toBeNull();
  expect(getButton("Find meeting points")).toBeEnabled();
});

it("opens Plan and names the place when the proxy is unreachable", async () => {
  const app = await renderApp({ storedRecords: createStoredHome() });
  app.journeyClient.searchPlaces.mockRejectedValue(new ProxyError("unreachable", "No connection"));

  await receiveLink(app, "evenway://find?from=home&from=Stratford");

  expect(screen.getByText("Couldn’t reach journey data to look up “Stratford”")).toBeOnTheScreen();
  expect(getButton(/^Person 1, Home/)).toBeOnTheScreen();
});

it("offers Undo for a draft that a link replaced", async () => {
  await launchWithLink(SIX_PERSON_LINK, { storedRecords: createStoredDraft() });

  await pressButton("Undo");

  expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  expect(screen.queryByText(/^A plan holds/)).toBeNull();
});

it("offers no Undo for an empty draft", async () => {
  await launchWithLink(SIX_PERSON_LINK);

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it("keeps the draft when a link has nothing to fill in", async () => {
  await launchWithLink("evenway://teleport", { storedRecords: createStoredDraft() });

  expect(screen.getByText(/^That link isn’t one Evenway knows/)).toBeOnTheScreen();
  expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
});

it("keeps running, with the same saved places, through any sequence of links", async () => {
  const app = await renderApp({ storedRecords: createStoredHome() });

  await fc.assert(
    fc.asyncProperty(anyLink, async (url) => {
      await receiveLink(app, url);

      const { home, work } = JSON.parse(app.storedRecords["evenway.savedPlaces"]).state.replicas;
      expect([home.record, work.record]).toEqual([SAVED_HOME, null]);
      expect(screen.queryByText("Something went wrong")).toBeNull();
    }),
    { seed: 12, numRuns: 40 },
  );
});
