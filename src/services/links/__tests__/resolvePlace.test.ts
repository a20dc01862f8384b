import { ProxyError } from "@evenway/core";
import { createFakeJourneyClient } from "../../../__tests__/support/fakeJourneyClient";
import { createPlace, STRATFORD } from "../../../__tests__/support/fixtures";
import { resolvePlaces } from "../resolvePlace";

const ADDRESS = { name: "Stratford Road", detail: "W8", lat: 51.49, lon: -0.19, kind: "address" };
const NOT_FOUND = { place: null, failure: "notFound" };
const createText = (text) => ({ kind: "text", text });

function createContext(response = {}) {
  const journeyClient = createFakeJourneyClient();
  journeyClient.searchPlaces.mockResolvedValue({
    stations: [],
    addresses: [],
    failedSource: null,
    ...response,
  });
  return {
    journeyClient,
    location: {
      requestPermission: jest.fn(async () => true),
      getPosition: async () => ({ lat: 51.53, lon: -0.2 }),
    },
    savedPlaces: { home: null, work: null },
    signal: new AbortController().signal,
  };
}

const resolveOne = (reference, context) => resolvePlaces([reference], context)[0];

test("text resolves to the first station", async () => {
  const context = createContext({ stations: [STRATFORD], addresses: [ADDRESS] });

  expect(await resolveOne(createText("stratford"), context)).toEqual({
    place: createPlace(STRATFORD),
  });
});

test("text that matches no station resolves to the first address", async () => {
  const context = createContext({ addresses: [ADDRESS] });

  const { place } = await resolveOne(createText("stratford road"), context);

  expect(place.name).toBe("Stratford Road, W8");
});

test("an address is not chosen while the station source has failed", async () => {
  const context = createContext({ addresses: [ADDRESS], failedSource: "stations" });

  expect(await resolveOne(createText("stratford"), context)).toEqual(NOT_FOUND);
});

test.each([1, 101])("text of %i characters is not sent to the proxy", async (length) => {
  const context = createContext({ stations: [STRATFORD] });

  expect(await resolveOne(createText("s".repeat(length)), context)).toEqual(NOT_FOUND);
  expect(context.journeyClient.searchPlaces).not.toHaveBeenCalled();
});

test("a proxy error is a failed lookup", async () => {
  const context = createContext();
  context.journeyClient.searchPlaces.mockRejectedValue(new ProxyError("timeout", "No response"));

  expect((await resolveOne(createText("stratford"), context)).failure).toBe("lookupFailed");
});

test("coordinates become a place that is named after them", async () => {
  const reference = { kind: "coordinates", coordinates: { lat: 51.507412, lon: -0.1 } };

  const { place } = await resolveOne(reference, createContext());

  expect(place).toMatchObject({ name: "51.5074, -0.1000", lat: 51.507412, lon: -0.1 });
});

test("every lookup starts before the first one ends", () => {
  const context = createContext();
  context.journeyClient.searchPlaces.mockReturnValue(new Promise(() => {}));

  resolvePlaces([createText("Bank"), createText("Oval"), { kind: "current" }], context);

  expect(context.journeyClient.searchPlaces).toHaveBeenCalledTimes(2);
  expect(context.location.requestPermission).toHaveBeenCalledTimes(1);
});

test("two references to the current location request permission once", async () => {
  const context = createContext();

  const resolutions = await Promise.all(
    resolvePlaces([{ kind: "current" }, { kind: "current" }], context),
  );

  expect(resolutions.map(({ place }) => place.source)).toEqual(["current", "current"]);
  expect(context.location.requestPermission).toHaveBeenCalledTimes(1);
});
