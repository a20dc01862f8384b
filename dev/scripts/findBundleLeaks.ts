import { DEMO_PROJECT_ID } from "../shared/backendAddress";
import { SIMULATOR_KEYS } from "../shared/simulatorKeys";

interface Bundle {
  bytecode: Buffer;
  /** The source map's module paths, which are absolute from the repository root. */
  sources: string[];
}

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|bench|functions)\/|^\/(src|core)\/.*__tests__\//;

const FORBIDDEN_STRINGS = [
  ...Object.entries(SIMULATOR_KEYS).flat(),
  DEMO_PROJECT_ID,
  "api.tfl.gov.uk",
  "api.tomtom.com",
];

/** Lists the modules and strings in a production bundle that must not ship. */
export function findBundleLeaks({ bytecode, sources }: Bundle): string[] {
  if (!sources.includes("/src/App.tsx")) {
    throw new Error("The source map does not list /src/App.tsx, so its paths cannot be checked.");
  }
  return [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_STRINGS.filter((text) => bytecode.includes(text)),
  ];
}
