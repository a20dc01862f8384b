import { DAY_MS, HOUR_MS } from "@evenway/core";
import * as fc from "fast-check";
import { createFakeSyncServer } from "../../../__tests__/support/fakeSyncServer";
import { startDevice } from "./testDevice";

const IDS = ["home", "work"];
const PARAMETERS = { seed: 5, numRuns: 300 };

const stepArbitrary = fc.record({
  action: fc.constantFrom("save", "save", "clear", "toggleOnline", "toggleReachable", "restart"),
  deviceIndex: fc.nat(1),
  id: fc.constantFrom(...IDS),
  /** A null delay starts the next step while this step's requests are in flight. */
  delayMs: fc.constantFrom(null, null, 0, 1, 3000, 15_000),
});

const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, 1, -1, HOUR_MS, -HOUR_MS, 400 * DAY_MS), {
    minLength: 2,
    maxLength: 2,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
});

const getRecord = (device, id) => device.store.getState().replicas[id].record;

/** Runs a scenario on two linked devices, reconnects both, and returns every edit that was made. */
async function runScenario({ clockOffsetsMs, steps }) {
  const server = createFakeSyncServer();
  const devices = [
    await startDevice(server.createBackend()),
    await startDevice(server.createBackend()),
  ];
  await devices[1].linkTo(devices[0]);
  await jest.advanceTimersByTimeAsync(0);

  const isOnline = [true, true];
  const isReachable = [true, true];
  const edits = [];
  for (const { action, deviceIndex, id, delayMs } of steps) {
    const device = devices[deviceIndex];
    if (action === "restart") await device.restart();
    else if (action === "toggleOnline") {
      device.setOnline((isOnline[deviceIndex] = !isOnline[deviceIndex]));
    } else if (action === "toggleReachable") {
      device.backend.setReachable((isReachable[deviceIndex] = !isReachable[deviceIndex]));
    } else {
      const seenRecord = getRecord(device, id);
      const trueTimeMs = Date.now();
      jest.setSystemTime(trueTimeMs + clockOffsetsMs[deviceIndex]);
      if (action === "save") device.savePlace(id, `Edit ${edits.length}`);
      else device.clearPlace(id);
      jest.setSystemTime(trueTimeMs);
      const record = getRecord(device, id);
      if (record !== seenRecord) edits.push({ record, seenRecord });
    }
    await (delayMs === null ? Promise.resolve() : jest.advanceTimersByTimeAsync(delayMs));
  }

  for (const device of devices) {
    device.backend.setReachable(true);
    device.setOnline(true);
  }
  await jest.runAllTimersAsync();
  devices.forEach((device) => device.stop());
  return { devices, edits, serverRecords: server.getRecords("uid-1") };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 10) }));
afterEach(() => jest.useRealTimers());

it("converges on the edit with the greatest updatedAt", () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { devices, edits, serverRecords } = await runScenario(scenario);
      expect(devices.map((device) => device.getStatus())).toEqual(["synced", "synced"]);
      for (const id of IDS) {
        const records = edits.map(({ record }) => record).filter((record) => record.id === id);
        const latestRecords = records.filter((record) =>
          records.every(({ updatedAt }) => updatedAt <= record.updatedAt),
        );
        const serverRecord = serverRecords.find((record) => record.id === id) ?? null;
        expect(records.length > 0 ? latestRecords : [null]).toContainEqual(serverRecord);
        expect(devices.map((device) => getRecord(device, id))).toEqual([
          serverRecord,
          serverRecord,
        ]);
      }
    }),
    PARAMETERS,
  ));

it("never converges on a record that a device saw and then replaced", () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { edits, serverRecords } = await runScenario(scenario);
      for (const { seenRecord } of edits) expect(serverRecords).not.toContainEqual(seenRecord);
    }),
    PARAMETERS,
  ));
