import { SIMULATOR_KEYS } from "../dev/shared/simulatorKeys";
import { findMeetingPoints } from "./support/appActions";
import {
  listFirestoreDocuments,
  readEmulatorOutput,
  setUpBrowserTests,
} from "./support/testSession";

/** A number with three or more decimals that is not a duration ("ms") or a timestamp ("Z"). */
const COORDINATE_PATTERN = /\d\.\d{3,}(?![\dmZ])/;

const people = [{ from: "Tooting Broadway" }, { from: "Westfield Stratford City", mode: "Drive" }];

const openApp = setUpBrowserTests();

test("after a full search, the function logs hold no coordinate, query or key", async () => {
  const previousOutput = await readEmulatorOutput();

  await findMeetingPoints(await openApp(), people);

  const output = (await readEmulatorOutput()).slice(previousOutput.length);
  for (const path of ["/places", "/candidates", "/route"]) expect(output).toContain(path);
  expect(output).not.toMatch(COORDINATE_PATTERN);
  expect(output).not.toMatch(/tooting|westfield/i);
  for (const key of Object.values(SIMULATOR_KEYS)) expect(output).not.toContain(key);
});

test("a full search writes nothing to Firestore but the station index", async () => {
  const previousDocuments = await listFirestoreDocuments();

  await findMeetingPoints(await openApp(), people);

  expect(await listFirestoreDocuments()).toEqual({
    ...previousDocuments,
    "server/stationIndex": expect.any(String),
  });
});
