import { parseLink } from "../parseLink";

const parseQuery = (query) => parseLink(`evenway://find?from=home&from=work&${query}`);

test.each([
  "2027-07-01T17:00:00Z",
  "2027-07-01t17:00z",
  "2027-07-01T17:00:45.500Z",
  "2027-07-01T18:00:00%2B01:00",
  "2027-07-01T18%3A00%3A00%2B01%3A00",
  "2027-07-01T18:00:00+01:00",
  "2027-07-01T18:00+0100",
  "2027-07-01T18:00+01",
  "2027-07-01T13:00:00-04:00",
  "2027-07-01T18:00",
  "2027-07-01+18:00",
])("time=%s is 18:00 in London", (time) => {
  expect(parseQuery(`timing=arriveBy&time=${time}`)).toMatchObject({
    timing: "arriveBy",
    time: "2027-07-01T17:00:00.000Z",
    fault: null,
  });
});

test("a winter time with no offset is UTC", () => {
  expect(parseQuery("time=2027-01-15T18:00").time).toBe("2027-01-15T18:00:00.000Z");
});

test("a time with no timing is a departure time", () => {
  expect(parseQuery("time=2027-01-15T18:00Z").timing).toBe("departAt");
});

test("timing=now ignores a time", () => {
  expect(parseQuery("timing=now&time=2027-01-15T18:00Z")).toMatchObject({
    timing: "now",
    time: null,
    fault: null,
  });
});

test.each([
  "",
  "six",
  "2027-07-01",
  "2027-02-30T18:00Z",
  "2027-07-01T25:00Z",
  "2027-07-01T18:00-99:00",
  "9999-12-31T23:59-12:00",
])("arriveBy with time=%j is a fault", (time) => {
  expect(parseQuery(`timing=arriveBy&time=${time}`)).toMatchObject({
    timing: "arriveBy",
    time: null,
    fault: "invalidTime",
  });
});

test("an unknown timing is a fault that keeps the time", () => {
  expect(parseQuery("timing=soon&time=2027-01-15T18:00Z")).toMatchObject({
    time: "2027-01-15T18:00:00.000Z",
    fault: "invalidTiming",
  });
});
