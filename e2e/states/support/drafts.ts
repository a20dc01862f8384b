import { NO_ACCESS_FLAGS, type Person, type Place, type Plan } from "@evenway/core";

type Draft = Pick<Plan, "people" | "timing" | "time">;

/** In London time, relative to the day on which the test stack's clock starts. */
const TOMORROW_AT_18_00 = "2026-06-10T17:00:00.000Z";
const TODAY_AT_09_00 = "2026-06-09T08:00:00.000Z";

function createPlace(name: string, lat: number, lon: number, stopId: string | null): Place {
  return { name, lat, lon, stopId, source: "search" };
}

function createPerson(label: string, place: Place, changes: Partial<Person> = {}): Person {
  return { id: label, label, place, mode: "transit", ...NO_ACCESS_FLAGS, ...changes };
}

const BRIXTON = createPlace("Brixton", 51.4627, -0.1145, "HUBBRX");
const EALING = createPlace("Ealing Broadway", 51.5152, -0.3017, "HUBEAL");
const STRATFORD = createPlace("Stratford", 51.5416, -0.0042, "HUBSRA");
const WALTHAMSTOW = createPlace("Walthamstow Central", 51.583, -0.0195, "HUBWHC");
const LONG_ADDRESS = createPlace("Flat 12, 221 Upper Richmond Road West", 51.465, -0.27, null);
const DISTANT_ADDRESS = createPlace("Princes Street, Edinburgh", 55.952, -3.196, null);
const CURRENT_LOCATION: Place = {
  ...createPlace("Current location", 51.53, -0.2, null),
  source: "current",
};

export const ACCURATE_POSITION = { latitude: 51.5152, longitude: -0.3017, accuracy: 40 };
export const INACCURATE_POSITION = { latitude: 51.53, longitude: -0.2, accuracy: 450 };

export const TWO_PEOPLE: Draft = {
  people: [createPerson("Person 1", BRIXTON), createPerson("Person 2", WALTHAMSTOW)],
  timing: "now",
  time: null,
};

export const THREE_PEOPLE: Draft = {
  people: [
    createPerson("Host", EALING),
    createPerson("Guest", STRATFORD, { stepFree: true }),
    createPerson("Friend", BRIXTON),
  ],
  timing: "now",
  time: null,
};

/** Every label has the maximum length, and the last has the widest letters and no space. */
export const FIVE_PEOPLE: Draft = {
  people: [
    createPerson("Organiser of the day", CURRENT_LOCATION),
    createPerson("Guest with a scooter", STRATFORD, { stepFree: true, noEscalators: true }),
    createPerson("Driver from the west", LONG_ADDRESS, { mode: "drive" }),
    createPerson("Colleague from sales", BRIXTON),
    createPerson("W".repeat(20), WALTHAMSTOW),
  ],
  timing: "arriveBy",
  time: TOMORROW_AT_18_00,
};

export const PAST_TIME: Draft = { ...TWO_PEOPLE, timing: "departAt", time: TODAY_AT_09_00 };

export const DISTANT_START: Draft = {
  ...TWO_PEOPLE,
  people: [createPerson("Host", BRIXTON), createPerson("Guest", DISTANT_ADDRESS)],
};

/** Returns the storage of an install that opens Plan with `draft`. */
export function createStorage(draft: Draft): Record<string, unknown> {
  return { "evenway.draft": { version: 1, state: { draft } } };
}
