import { FUNCTIONS_REGION } from "@evenway/core";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { createJourneyClient } from "../../../../src/services/journeyService";
import { getSimulatorIndex, getStation } from "../../__tests__/support/indexFixtures";
import {
  createCandidatesRequest,
  createRouteRequest,
  SIGNAL,
} from "../../__tests__/support/requestFixtures";
import { buildStationIndex } from "../../stations/buildStationIndex";
import { createFirestoreIndexStorage } from "../../stations/indexStorage";

const PROJECT_ID = process.env.GCLOUD_PROJECT;
const PROJECT_URL = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${PROJECT_ID}`;
const PROXY_URL = `${PROJECT_URL}/${FUNCTIONS_REGION}/proxyJourneyRequest`;
const client = createJourneyClient(PROXY_URL);
const app = initializeApp({ projectId: PROJECT_ID });

afterAll(() => deleteApp(app));

test("the first request builds the station index and stores it in Firestore", async () => {
  await client.listCandidates(createCandidatesRequest(getStation("Bank")), SIGNAL);
  const lines = await createFirestoreIndexStorage(getFirestore(app)).readLines();
  expect(buildStationIndex(lines)).toEqual(getSimulatorIndex());
});

test.each(["transit", "drive"])("a %s route uses the configured provider", async (mode) => {
  const request = createRouteRequest({ mode, timing: "now", time: new Date().toISOString() });
  expect((await client.fetchRoute(request, SIGNAL)).status).toBe("ok");
});

test("a body over 8 KB is refused, although the runtime has parsed it", async () => {
  const response = await fetch(`${PROXY_URL}/places`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Origin: "http://localhost:8081" },
    body: JSON.stringify({ query: "bank", extra: "x".repeat(8192) }),
  });
  expect(response.status).toBe(413);
  expect(response.headers.get("Access-Control-Expose-Headers")).toBe("Retry-After");
});
