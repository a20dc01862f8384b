import { readFileSync } from "node:fs";
import path from "node:path";
import { declaredParams } from "firebase-functions/params";
import { readLimits } from "../params";

const dotenvValues = Object.fromEntries(
  readFileSync(path.join(__dirname, "../../../.env"), "utf8")
    .split("\n")
    .filter((line) => /^\w/.test(line))
    .map((line) => line.split("=")),
);

afterEach(() => jest.restoreAllMocks());

test("functions/.env sets every parameter that is not a secret, so that the CLI never prompts", () => {
  const specs = declaredParams.map((param) => param.toSpec());
  const names = specs.filter(({ type }) => type !== "secret").map(({ name }) => name);
  expect(Object.keys(dotenvValues).sort()).toEqual(names.sort());
});

test("a parameter sets the count of its limit", () => {
  jest.replaceProperty(process, "env", { ...dotenvValues, TFL_CALLS_PER_MINUTE: "45" });
  expect(readLimits().tflCalls).toEqual({ count: 45, windowMs: 60_000 });
});

test("a count that is not a positive integer is an error", () => {
  jest.replaceProperty(process, "env", { ...dotenvValues, TFL_CALLS_PER_MINUTE: "many" });
  expect(readLimits).toThrow("TFL_CALLS_PER_MINUTE must be a positive integer");
});
