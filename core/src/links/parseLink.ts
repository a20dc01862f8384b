import {
  MAX_PERSON_COUNT,
  MIN_PERSON_COUNT,
  type AccessFlags,
  type Plan,
  type TravelMode,
} from "../model";
import { parseAccess, parseMode, parseTiming, type OptionFault } from "./parseLinkOptions";
import { parsePlaceReference, type PlaceReference } from "./parsePlaceReference";

const MAX_LINK_LENGTH = 2048;
const EN_ROUTE_PERSON_COUNT = 2;

const SCHEME_PATTERN = /^\s*evenway:\/*/i;
const ACTION_AND_QUERY_PATTERN = /^([^?#]*)\??([^#]*)/;
/** What an App Actions URL template leaves if it is not expanded: "{?meet,to}" or "{meet}". */
const TEMPLATE_EXPRESSION = /(?:\{|%7B)(?:[?&]|%3F|%26)?(?:[\w,]|%2C)+(?:\}|%7D)/gi;

export type LinkFault =
  "linkTooLong" | "unknownAction" | "tooManyPeople" | "tooManyPeopleEnRoute" | OptionFault;

interface LinkPerson {
  start: PlaceReference;
  /** Null if the link gives none. */
  mode: TravelMode | null;
  access: AccessFlags;
}

export interface SearchLink extends Pick<Plan, "timing" | "time"> {
  /** Empty if `fault` is "linkTooLong" or "unknownAction". */
  people: LinkPerson[];
  /** Non-null only in an en-route link. */
  destination: PlaceReference | null;
  /** The first reason why the link cannot be searched. The other fields hold what was valid. */
  fault: LinkFault | null;
}

/** Returns the trimmed values of a parameter, in the order of the query. */
type ParameterReader = (name: string) => string[];

function createParameterReader(query: string): ParameterReader {
  // Expo replaces React Native's partial URLSearchParams with a WHATWG one, which never throws.
  const entries = [...new URLSearchParams(query)];
  return (name) =>
    entries.filter(([key]) => key.trim().toLowerCase() === name).map(([, value]) => value.trim());
}

/** The nth `mode` and `access` values belong to the nth start. */
function parsePeople(starts: string[], readParameter: ParameterReader, maxCount: number) {
  const modeTexts = readParameter("mode");
  const accessTexts = readParameter("access");
  const count = Math.max(MIN_PERSON_COUNT, starts.length, modeTexts.length, accessTexts.length);
  const entries = Array.from({ length: Math.min(count, maxCount) }, (_, index) => {
    const mode = parseMode(modeTexts[index]);
    const access = parseAccess(accessTexts[index]);
    return {
      person: { start: parsePlaceReference(starts[index]), mode: mode.value, access: access.value },
      fault: mode.fault ?? access.fault,
    };
  });
  return {
    people: entries.map(({ person }) => person),
    isOverLimit: count > maxCount,
    fault: entries.find(({ fault }) => fault)?.fault ?? null,
  };
}

function parseFindLink(readParameter: ParameterReader): SearchLink {
  const starts = readParameter("from");
  const { people, isOverLimit, fault } = parsePeople(starts, readParameter, MAX_PERSON_COUNT);
  const timing = parseTiming(readParameter("timing")[0], readParameter("time")[0]);
  return {
    people,
    destination: null,
    ...timing.value,
    fault: isOverLimit ? "tooManyPeople" : (fault ?? timing.fault),
  };
}

function parseEnRouteLink(readParameter: ParameterReader): SearchLink {
  const starts = ["current", ...readParameter("meet")];
  const { people, isOverLimit, fault } = parsePeople(starts, readParameter, EN_ROUTE_PERSON_COUNT);
  return {
    people,
    destination: parsePlaceReference(readParameter("to")[0]),
    timing: "now",
    time: null,
    fault: isOverLimit ? "tooManyPeopleEnRoute" : fault,
  };
}

function createEmptyLink(fault: LinkFault): SearchLink {
  return { people: [], destination: null, timing: "now", time: null, fault };
}

/**
 * Parses `evenway://find` and `evenway://en-route`, as docs/shortcuts.md defines them. Returns null
 * for another scheme, and for a bare `evenway://`, which only opens the app. Never throws.
 */
export function parseLink(url: string): SearchLink | null {
  if (!SCHEME_PATTERN.test(url)) return null;
  if (url.length > MAX_LINK_LENGTH) return createEmptyLink("linkTooLong");

  const reference = url.replace(SCHEME_PATTERN, "").replace(TEMPLATE_EXPRESSION, "");
  const [, path = "", query = ""] = ACTION_AND_QUERY_PATTERN.exec(reference) ?? [];
  const action = path.trim().replace(/\/$/, "").toLowerCase();
  if (action === "find") return parseFindLink(createParameterReader(query));
  if (action === "en-route") return parseEnRouteLink(createParameterReader(query));
  return action || query ? createEmptyLink("unknownAction") : null;
}
