// Synthetic bodies in the shape of TfL's JourneyResults. Times are London wall-clock times.

const DEFAULT_DATE = "2027-06-15";

const formatTime = (time) => (time.includes("T") ? `${time}:00` : `${DEFAULT_DATE}T${time}:00`);

/** `departure` and `arrival` are "12:05" or "2027-06-16T00:05". */
export function createLeg(mode, departure, arrival, overrides = {}) {
  const times = { departureTime: formatTime(departure), arrivalTime: formatTime(arrival) };
  return { mode: { id: mode }, ...times, ...overrides };
}

export function createJourney(legs, overrides = {}) {
  const times = { startDateTime: legs[0].departureTime, arrivalDateTime: legs.at(-1).arrivalTime };
  return { ...times, legs, ...overrides };
}

/** Creates a body with one journey for each list of legs. */
export function createBody(...legLists) {
  return { journeys: legLists.map((legs) => createJourney(legs)) };
}
