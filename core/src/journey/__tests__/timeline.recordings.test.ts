import {
  listRecordings,
  readRecording,
} from "../../../../functions/src/__tests__/support/recordings";
import { createRouteRequest } from "../../../../functions/src/__tests__/support/requestFixtures";
import { parseJourneyResponse } from "../../../../functions/src/tfl/parseJourneyResponse";
import { formatIsoTime, MINUTE_MS, parseLondonDateTime } from "../../time";
import { expectCompleteTimeline } from "./expectCompleteTimeline";

const INITIAL_WAIT_MS = 3 * MINUTE_MS;

test.each(listRecordings("tfl/journey"))("the rows of each journey in %s sum to it", (file) => {
  for (const journey of readRecording(file).journeys) {
    const time = formatIsoTime(parseLondonDateTime(journey.startDateTime, 0) - INITIAL_WAIT_MS);
    const route = parseJourneyResponse({ journeys: [journey] }, createRouteRequest({ time }));

    expect(route.status).toBe("ok");
    expectCompleteTimeline(route);
  }
});
