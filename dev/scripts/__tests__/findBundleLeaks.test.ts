import { SIMULATOR_KEYS } from "../../shared/simulatorKeys";
import { findBundleLeaks } from "../findBundleLeaks";

const cleanBundle = {
  bytecode: Buffer.from("Find meeting points"),
  sources: ["/index.ts", "/src/App.tsx", "/node_modules/library/dev/index.js"],
};

test("a bundle of app and library modules has no leaks", () => {
  expect(findBundleLeaks(cleanBundle)).toEqual([]);
});

test.each(["/dev/shared/DevApp.tsx", "/functions/src/index.ts", "/src/__tests__/support/setup.js"])(
  "reports the module %s",
  (source) => {
    const sources = [...cleanBundle.sources, source];

    expect(findBundleLeaks({ ...cleanBundle, sources })).toEqual([source]);
  },
);

test("reports an inlined provider key", () => {
  const bytecode = Buffer.from(`app_key=${SIMULATOR_KEYS.TFL_APP_KEY}`);

  expect(findBundleLeaks({ ...cleanBundle, bytecode })).toEqual([SIMULATOR_KEYS.TFL_APP_KEY]);
});

test("throws if the source paths have an unknown format", () => {
  const sources = ["src/App.tsx", "dev/shared/DevApp.tsx"];

  expect(() => findBundleLeaks({ ...cleanBundle, sources })).toThrow("cannot be checked");
});
