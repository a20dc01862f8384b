import * as fc from "fast-check";

const anyText = fc.oneof(fc.string(), fc.string({ unit: "binary" }));
const createChoice = (...values) =>
  fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 5 }, anyText);

const anyPlace = createChoice(
  "home",
  "work",
  "here",
  "Brixton",
  "51.5,-0.1",
  "28.6,77.2",
  "%E0%A4",
);
const anyTime = fc.oneof(
  createChoice("2027-01-16T18:00", "2027-01-16T18:00+01:00", "0000-01-01T00:00+14:00"),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

const anyParameter = fc.oneof(
  { arbitrary: fc.tuple(createChoice("from", "meet", "to", "home", "work"), anyPlace), weight: 6 },
  fc.tuple(fc.constant("mode"), createChoice("drive", "transit")),
  fc.tuple(fc.constant("access"), createChoice("stepFree", "noStairs,noEscalators", "none")),
  fc.tuple(fc.constant("timing"), createChoice("now", "departAt", "arriveBy")),
  fc.tuple(fc.constant("time"), anyTime),
);

/** Links of the app's scheme, mostly well-formed, with arbitrary unescaped text in every position. */
export const anyLink = fc
  .tuple(createChoice("find", "en-route"), fc.array(anyParameter, { maxLength: 8 }))
  .map(
    ([action, parameters]) =>
      `evenway://${action}?${parameters.map((parameter) => parameter.join("=")).join("&")}`,
  );
