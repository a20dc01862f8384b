import { runInNewContext } from "node:vm";
import { createClockScript } from "../createClockScript";

test.each([
  ["Date.now()", 1500],
  ["new Date().getTime()", 1500],
  ["new Date(42).getTime()", 42],
  ["new Date() instanceof Date", true],
])("with system time 1000 and offsetMs 500, %s is %p", (expression, expectedValue) => {
  const script = `Date.now = () => 1000; ${createClockScript(500)}; ${expression}`;

  expect(runInNewContext(script)).toBe(expectedValue);
});
