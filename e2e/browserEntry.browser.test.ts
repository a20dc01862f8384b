import { getResultCards, waitForResults } from "./support/appActions";
import { PHONE_SAFE_AREA_INSETS, readSystemDialog, sendLink } from "./support/openApp";
import { setUpBrowserTests } from "./support/testSession";

const LINK = "evenway://find?from=Brixton&from=Stratford";

const openApp = setUpBrowserTests();

test("the simulator marker lies below the tab bar", async () => {
  const page = await openApp({ isSimulatorMarkerVisible: true });

  const tabBar = await page.getByRole("tablist").boundingBox();
  const marker = await page.getByText("Simulated journeys").boundingBox();

  expect(marker.y).toBeGreaterThanOrEqual(tabBar.y + tabBar.height);
});

test("the title and the tabs stay inside the safe area", async () => {
  const page = await openApp({ safeAreaInsets: PHONE_SAFE_AREA_INSETS });

  const title = await page.getByRole("heading", { name: "Evenway" }).boundingBox();
  const tab = await page.getByRole("tab", { name: "Plan" }).boundingBox();

  const { top, bottom } = PHONE_SAFE_AREA_INSETS;
  expect(title.y).toBeGreaterThanOrEqual(top);
  expect(tab.y + tab.height).toBeLessThanOrEqual(page.viewportSize().height - bottom);
});

test("a launch link opens Results", async () => {
  const page = await openApp({ link: LINK });

  await waitForResults(page);

  expect(await getResultCards(page).first().innerText()).toMatch(/\d+ total/);
});

test("a link sent to the running app opens Results", async () => {
  const page = await openApp();
  await page.getByRole("tab", { name: "Plan" }).waitFor();

  await sendLink(page, LINK);
  await waitForResults(page);

  expect(await getResultCards(page).first().innerText()).toMatch(/\d+ total/);
});

test("the browser's position and accuracy reach Current location", async () => {
  const page = await openApp({
    geolocation: { latitude: 51.515, longitude: -0.141, accuracy: 40 },
  });

  await page.getByRole("button", { name: "Person 1," }).click();
  await page.getByRole("button", { name: "Starting from" }).click();
  await page.getByRole("button", { name: "Current location" }).click();

  expect(await page.getByRole("button", { name: "Starting from" }).innerText()).toContain("40 m");
});

test("the browser's offline state reaches Place Search", async () => {
  const page = await openApp();
  await page.getByRole("button", { name: "Person 1," }).click();
  await page.getByRole("button", { name: "Starting from" }).click();

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("Brixton");

  expect(await page.getByText("use Home/Work").innerText()).toBe("No connection – use Home/Work");
});

test("Send feedback shows a mail draft to the feedback address", async () => {
  const page = await openApp();
  await page.getByRole("tab", { name: "Settings" }).click();

  await page.getByRole("button", { name: "Send feedback" }).click();

  expect(await readSystemDialog(page, "Mail draft")).toContain("To: feedback@example.com");
});
