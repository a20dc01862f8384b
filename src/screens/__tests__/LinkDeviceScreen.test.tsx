import { LINK_CODE_TTL_MS } from "@evenway/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeSyncServer } from "../../__tests__/support/fakeSyncServer";
import { openSettings, SAVED_HOME } from "../../__tests__/support/openSettings";
import { advanceTime } from "../../__tests__/support/renderApp";
import { getButton, pressButton } from "../../__tests__/support/userActions";

let server;
let syncBackend;
let otherBackend;
let app;

function getDisplayedCode() {
  return screen.getByText(/^\w{5}-\w{5}$/).props.children.replace("-", "");
}

async function submitCode(input) {
  fireEvent.changeText(screen.getByLabelText("Link code"), input);
  await pressButton("Link devices");
  await advanceTime(10);
}

beforeEach(async () => {
  server = createFakeSyncServer();
  otherBackend = server.createBackend();
  await otherBackend.writeRecord((await otherBackend.signIn()).uid, SAVED_HOME);
  syncBackend = server.createBackend();
  app = await openSettings({ syncBackend });
  await pressButton(/^Link this device/);
});

it("says what will be shared before a code is used", () => {
  expect(screen.getByText(/shares Home and Work .* the newer ones are kept/)).toBeOnTheScreen();
});

describe("Show a code", () => {
  it("counts down the remaining time", async () => {
    await pressButton(/^Show a code/);
    expect(screen.getByText(/expires in 10:00/)).toBeOnTheScreen();
    await advanceTime(55_000);
    expect(screen.getByText(/expires in 9:05/)).toBeOnTheScreen();
  });

  it("confirms when the other device redeems the code", async () => {
    await pressButton(/^Show a code/);
    await otherBackend.redeemLinkCode(getDisplayedCode());
    await advanceTime(3010);
    expect(screen.getByText("Devices linked")).toBeOnTheScreen();
    await pressButton("Done");
    expect(getButton(/^Link this device, Linked/)).toBeOnTheScreen();
  });

  it("replaces an expired code on request", async () => {
    await pressButton(/^Show a code/);
    const expiredCode = getDisplayedCode();
    await advanceTime(LINK_CODE_TTL_MS);
    await pressButton("Get a new code");
    expect(getDisplayedCode()).not.toBe(expiredCode);
  });

  it("revokes the code when the user goes back", async () => {
    await pressButton(/^Show a code/);
    const code = getDisplayedCode();
    await pressButton("Back");
    await expect(otherBackend.redeemLinkCode(code)).rejects.toMatchObject({
      reason: "unknownCode",
    });
  });

  it("offers a retry when the code cannot be created", async () => {
    syncBackend.setReachable(false);
    await pressButton(/^Show a code/);
    syncBackend.setReachable(true);
    await pressButton("Try again");
    expect(getDisplayedCode()).toHaveLength(10);
  });
});

describe("Enter a code", () => {
  let code;

  beforeEach(async () => {
    code = await otherBackend.createLinkCode();
    await pressButton(/^Enter a code/);
  });

  it("links with a code typed in lower case with spaces, and shows the shared Home", async () => {
    await submitCode(`${code.slice(0, 5)} ${code.slice(5)} `.toLowerCase());
    await pressButton("Done");
    expect(getButton("Home, Brixton")).toBeOnTheScreen();
  });

  it("refuses an incomplete code without a request", async () => {
    const redeemLinkCode = jest.spyOn(syncBackend, "redeemLinkCode");
    await submitCode("7K2M9");
    expect(screen.getByText(/A code has 10 letters and numbers/)).toBeOnTheScreen();
    expect(redeemLinkCode).not.toHaveBeenCalled();
  });

  it("explains a wrong code", async () => {
    await submitCode("00000-00000");
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it("explains a used code", async () => {
    await server.createBackend().redeemLinkCode(code);
    await submitCode(code);
    expect(screen.getByText(/That code has already been used/)).toBeOnTheScreen();
  });

  it("explains an expired code", async () => {
    await advanceTime(LINK_CODE_TTL_MS);
    await submitCode(code);
    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  it("keeps the typed code while offline, and links on a later attempt", async () => {
    syncBackend.setReachable(false);
    await app.setOnline(false);
    await submitCode(code);
    expect(screen.getByText("No connection – go online and try again.")).toBeOnTheScreen();

    syncBackend.setReachable(true);
    await app.setOnline(true);
    await pressButton("Link devices");
    await advanceTime(10);
    expect(screen.getByText("Devices linked")).toBeOnTheScreen();
  });

  it("unlinks after confirmation and keeps Home", async () => {
    await submitCode(code);
    await pressButton("Back");
    await pressButton(/^Unlink this device/);
    await pressButton("Unlink");
    await pressButton("Back");
    expect(getButton("Link this device, Use a one-time code")).toBeOnTheScreen();
    expect(getButton("Home, Brixton")).toBeOnTheScreen();
  });
});
