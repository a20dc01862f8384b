import { ProxyError } from "@evenway/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { BRIXTON } from "../../__tests__/support/fixtures";
import { advanceTime, renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton, typeQuery } from "../../__tests__/support/userActions";

const ACRE_LANE = {
  name: "Acre Lane",
  detail: "Brixton, SW2",
  lat: 51.46,
  lon: -0.12,
  kind: "address",
};

async function openPlaceSearch() {
  const app = await renderApp();
  await pressButton(/^Person 1,/);
  await pressButton(/^Starting from/);
  return app;
}

async function pressCurrentLocation() {
  await pressButton("Current location");
  await advanceTime(10);
}

describe("PlaceSearchScreen text search", () => {
  it("sends no request for one character", async () => {
    const { journeyClient } = await openPlaceSearch();

    await typeQuery(" b ");

    expect(journeyClient.searchPlaces).not.toHaveBeenCalled();
  });

  it("sends one request 300 ms after the last keystroke", async () => {
    const { journeyClient } = await openPlaceSearch();

    fireEvent.changeText(screen.getByRole("searchbox"), "br");
    await advanceTime(299);
    await typeQuery(" brix ");

    expect(journeyClient.searchPlaces.mock.calls.map(([request]) => request)).toEqual([
      { query: "brix" },
    ]);
  });

  it("groups stations and addresses", async () => {
    const { journeyClient } = await openPlaceSearch();
    const response = { stations: [BRIXTON], addresses: [ACRE_LANE], failedSource: null };
    journeyClient.searchPlaces.mockResolvedValue(response);

    await typeQuery("brixton");

    expect(screen.getByRole("heading", { name: "Stations" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Addresses and places" })).toBeOnTheScreen();
  });

  it("returns to Person Edit with the chosen address", async () => {
    const { journeyClient } = await openPlaceSearch();
    const response = { stations: [], addresses: [ACRE_LANE], failedSource: null };
    journeyClient.searchPlaces.mockResolvedValue(response);

    await typeQuery("acre");
    await pressButton(/^Acre Lane/);

    expect(getButton(/^Starting from, Acre Lane, Brixton, SW2/)).toBeOnTheScreen();
  });

  it("keeps the stations when the address source fails", async () => {
    const { journeyClient } = await openPlaceSearch();
    const response = { stations: [BRIXTON], addresses: [], failedSource: "addresses" };
    journeyClient.searchPlaces.mockResolvedValue(response);

    await typeQuery("brixton");

    expect(screen.getByText("Addresses couldn’t be searched just now")).toBeOnTheScreen();
    expect(getButton(/^Brixton, .*station$/)).toBeOnTheScreen();
  });

  it("says that nothing matches", async () => {
    await openPlaceSearch();

    await typeQuery("zzzz");

    expect(screen.getByText("No places found")).toBeOnTheScreen();
  });

  it("shows results after Retry of a failed request", async () => {
    const { journeyClient } = await openPlaceSearch();
    journeyClient.searchPlaces.mockRejectedValueOnce(new ProxyError("unreachable", "Refused"));
    await typeQuery("brixton");

    await pressButton("Retry");
    await advanceTime(10);

    expect(getButton(/^Brixton, .*station$/)).toBeOnTheScreen();
  });

  it("shows the offline message and sends no request", async () => {
    const { journeyClient, setOnline } = await openPlaceSearch();

    await setOnline(false);
    await typeQuery("brixton");

    expect(screen.getByText("No connection – use Home/Work")).toBeOnTheScreen();
    expect(journeyClient.searchPlaces).not.toHaveBeenCalled();
  });
});

describe("PlaceSearchScreen current location", () => {
  it("uses the position and shows its accuracy", async () => {
    await openPlaceSearch();

    await pressCurrentLocation();

    expect(screen.getByText("Location accurate to 40 m")).toBeOnTheScreen();
  });

  it("acceptance 10: denied permission shows the message with a settings link", async () => {
    const { location, links } = await openPlaceSearch();
    location.requestPermission.mockResolvedValue(false);

    await pressCurrentLocation();
    await pressButton("Open Settings");

    expect(screen.getByText("Location off – enable in Settings")).toBeOnTheScreen();
    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("fails after a 10 s timeout", async () => {
    const { location } = await openPlaceSearch();
    location.getPosition.mockReturnValue(new Promise(() => {}));

    await pressCurrentLocation();
    await advanceTime(9_900);
    expect(screen.getByText("Finding your location…")).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.getByText("Couldn't get your location")).toBeOnTheScreen();
  });

  it.each([
    [200, 0],
    [201, 1],
  ])("accepts an accuracy of %d m with %d warnings", async (accuracyMeters, warningCount) => {
    const { location } = await openPlaceSearch();
    location.getPosition.mockResolvedValue({ lat: 51.5, lon: -0.1, accuracyMeters });

    await pressCurrentLocation();

    expect(getButton(/^Starting from, Current location/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/only approximate/)).toHaveLength(warningCount);
  });

  it("ignores a position that arrives after a station was chosen", async () => {
    const { location } = await openPlaceSearch();
    const position = { lat: 51.5, lon: -0.1 };
    location.getPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 2000, position)),
    );

    await pressCurrentLocation();
    await typeQuery("brixton");
    await pressButton(/^Brixton, .*station$/);
    await advanceTime(2000);

    expect(getButton(/^Starting from, Brixton/)).toBeOnTheScreen();
  });
});

describe("PlaceSearchScreen saved places", () => {
  async function setHomeFromChip() {
    await pressButton("Set Home");
    await typeQuery("brixton");
    await pressButton(/^Brixton, .*station$/);
  }

  it("saves an unset Home from its chip and uses it", async () => {
    await openPlaceSearch();

    await setHomeFromChip();

    expect(getButton("Starting from, Home, Brixton")).toBeOnTheScreen();
  });

  it("uses Home while offline", async () => {
    const { setOnline } = await openPlaceSearch();
    await setHomeFromChip();
    await pressButton("Done");
    await setOnline(false);

    await pressButton(/^Person 2,/);
    await pressButton(/^Starting from/);
    await pressButton("Home");
    await pressButton("Done");

    expect(getButton(/^Person 2, Home/)).toBeOnTheScreen();
  });
});
