import {
  accessFlagsSchema,
  NO_ACCESS_FLAGS,
  timingSchema,
  travelModeSchema,
  type AccessFlags,
  type Plan,
  type TravelMode,
} from "../model";
import { parseLinkTime } from "./parseLinkTime";

export type OptionFault = "invalidMode" | "invalidAccess" | "invalidTiming" | "invalidTime";

/** With a `fault`, `value` holds the part of the option that was valid. */
interface ParsedOption<Value> {
  value: Value;
  fault: OptionFault | null;
}

const ACCESS_OPTIONS = [...accessFlagsSchema.keyof().options, "none"] as const;

/** Ignores case, spaces, hyphens and underscores, so "Step-free" matches "stepFree". */
function findOption<Option extends string>(options: readonly Option[], text: string) {
  const normalizedText = text.toLowerCase().replace(/[\s_-]/g, "");
  return options.find((option) => option.toLowerCase() === normalizedText) ?? null;
}

export function parseMode(text = ""): ParsedOption<TravelMode | null> {
  const mode = findOption(travelModeSchema.options, text);
  return { value: mode, fault: text && !mode ? "invalidMode" : null };
}

/** Parses a comma-separated list of access flags. */
export function parseAccess(text = ""): ParsedOption<AccessFlags> {
  const names = text
    .split(",")
    .filter(Boolean)
    .map((name) => findOption(ACCESS_OPTIONS, name));
  const flags = { ...NO_ACCESS_FLAGS };
  for (const name of names) if (name && name !== "none") flags[name] = true;
  return { value: flags, fault: names.includes(null) ? "invalidAccess" : null };
}

/** A time with no timing is a departure time. */
export function parseTiming(
  timingText = "",
  timeText = "",
): ParsedOption<Pick<Plan, "timing" | "time">> {
  const explicitTiming = findOption(timingSchema.options, timingText);
  const timing = explicitTiming ?? (timeText ? "departAt" : "now");
  const value = { timing, time: timing === "now" ? null : parseLinkTime(timeText) };
  if (timingText && !explicitTiming) return { value, fault: "invalidTiming" };
  return { value, fault: timing !== "now" && !value.time ? "invalidTime" : null };
}
