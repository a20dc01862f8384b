import { screen } from "@testing-library/react-native";
import { createFakeSyncServer } from "../../__tests__/support/fakeSyncServer";
import { createStoredHome, openSettings } from "../../__tests__/support/openSettings";
import { advanceTime } from "../../__tests__/support/renderApp";
import { getButton, pressButton, pressRadio, typeQuery } from "../../__tests__/support/userActions";

async function pickPlace(name) {
  await typeQuery(name);
  await pressButton(new RegExp(`^${name}`));
}

async function clearHome() {
  await pressButton("Home, Brixton");
  await pressButton("Clear Home");
}

describe("saved places", () => {
  it("sets Work from Place Search", async () => {
    await openSettings();
    await pressButton("Work, Not set, Add");
    await pickPlace("Stratford");
    expect(getButton("Work, Stratford")).toBeOnTheScreen();
  });

  it("replaces Home", async () => {
    await openSettings({ storedRecords: createStoredHome() });
    await pressButton("Home, Brixton");
    await pressButton("Change Home");
    await pickPlace("Stratford");
    expect(getButton("Home, Stratford")).toBeOnTheScreen();
  });

  it("clears Home", async () => {
    await openSettings({ storedRecords: createStoredHome() });
    await clearHome();
    expect(getButton("Home, Not set, Add")).toBeOnTheScreen();
  });

  it("restores a cleared Home on Undo", async () => {
    await openSettings({ storedRecords: createStoredHome() });
    await clearHome();
    await pressButton("Undo");
    expect(getButton("Home, Brixton")).toBeOnTheScreen();
  });

  it("keeps Home when the other stored records are corrupt", async () => {
    const corruptRecords = { "evenway.draft": "{", "evenway.settings": '{"state":7,"version":1}' };
    await openSettings({ storedRecords: { ...createStoredHome(), ...corruptRecords } });
    expect(getButton("Home, Brixton")).toBeOnTheScreen();
  });
});

describe("sync status", () => {
  it("shows Synced once the server holds the places", async () => {
    await openSettings({ storedRecords: createStoredHome() });
    expect(screen.getByText("Synced")).toBeOnTheScreen();
  });

  it("shows Changes waiting from an offline edit until the connection returns", async () => {
    const app = await openSettings({ storedRecords: createStoredHome() });
    await app.setOnline(false);
    await clearHome();
    expect(screen.getByText("Changes waiting")).toBeOnTheScreen();

    await app.setOnline(true);
    await advanceTime(0);
    expect(screen.getByText("Synced")).toBeOnTheScreen();
  });

  it("shows Home at once and then Not syncing when sign-in hangs", async () => {
    const syncBackend = createFakeSyncServer().createBackend();
    syncBackend.signIn = () => new Promise(() => {});
    await openSettings({ syncBackend, storedRecords: createStoredHome() });
    expect(getButton("Home, Brixton")).toBeOnTheScreen();
    expect(screen.getByText("Syncing")).toBeOnTheScreen();

    await advanceTime(10_000);
    expect(screen.getByText("Not syncing")).toBeOnTheScreen();
  });

  it("retries a refused sign-in when the row is pressed", async () => {
    const syncBackend = createFakeSyncServer().createBackend();
    syncBackend.setReachable(false);
    await openSettings({ syncBackend });
    syncBackend.setReachable(true);
    await pressButton(/Not syncing/);
    expect(screen.getByText("Synced")).toBeOnTheScreen();
  });
});

it("keeps the default mode after a restart", async () => {
  const { storedRecords, unmount } = await openSettings();
  await pressRadio("Drive");
  unmount();
  await openSettings({ storedRecords });
  expect(screen.getByRole("radio", { name: "Drive" })).toBeChecked();
});

describe("feedback", () => {
  it("opens a draft with the app version and no user data", async () => {
    const { composeMail } = await openSettings({ storedRecords: createStoredHome() });
    await pressButton("Send feedback");
    expect(composeMail).toHaveBeenCalledWith({
      recipient: "feedback@example.com",
      subject: "Evenway feedback",
      body: "\n\nEvenway 1.2.3",
    });
  });

  it.each([
    ["there is no mail app", async () => false],
    ["the mail app fails to open", () => Promise.reject(new Error("unavailable"))],
  ])("shows the address when %s", async (_title, composeMail) => {
    await openSettings({ composeMail });
    await pressButton("Send feedback");
    expect(screen.getByText("feedback@example.com")).toBeOnTheScreen();
  });
});

it("shows the providers' attributions on the Privacy screen", async () => {
  await openSettings();
  await pressButton("Privacy and data sources");
  expect(screen.getByText("Powered by TfL Open Data")).toBeOnTheScreen();
  expect(screen.getByText(/^Contains OS data © Crown copyright/)).toBeOnTheScreen();
  expect(screen.getByText("© TomTom")).toBeOnTheScreen();
});
