import {
  enterPeople,
  getResultCards,
  startSearch,
  TALL_VIEWPORT,
  waitForCheckedCount,
  waitForResults,
} from "./support/appActions";
import {
  configureSimulator,
  killEmulators,
  setUpBrowserTests,
  startEmulators,
} from "./support/testSession";

const openApp = setUpBrowserTests();

test("a backend restart in mid-search fails the search, and Retry finishes it", async () => {
  const page = await openApp({ viewport: TALL_VIEWPORT });
  await enterPeople(page, [{ from: "Wembley Park" }, { from: "Canary Wharf" }]);
  await configureSimulator({ latencyMs: 2000 });
  await startSearch(page);
  await waitForCheckedCount(page, 1);

  await killEmulators();
  await page.getByText("Couldn't reach journey data. Retry?").waitFor();
  await configureSimulator({ latencyMs: 0 });
  await startEmulators();
  await page.getByRole("button", { name: "Retry" }).click();
  await waitForResults(page);

  expect(await getResultCards(page).count()).toBe(5);
  expect(await page.getByText("couldn't be checked").count()).toBe(0);
});
