import {
  hasAccessNeeds,
  NO_ACCESS_FLAGS,
  type AccessFlags,
  type Person,
  type TravelMode,
} from "@evenway/core";
import { nanoid } from "nanoid/non-secure";

const DEFAULT_LABEL_PATTERN = /^Person (\d)$/;

export const ACCESS_LABELS: Record<keyof AccessFlags, string> = {
  stepFree: "Step-free",
  noStairs: "Avoid stairs",
  noEscalators: "Avoid escalators",
};

export const ACCESS_FLAG_NAMES = ["stepFree", "noStairs", "noEscalators"] as const;

export function getDefaultLabel(personIndex: number): string {
  return `Person ${personIndex + 1}`;
}

export function isDefaultLabel(label: string): boolean {
  return DEFAULT_LABEL_PATTERN.test(label);
}

export function createPerson(personIndex: number, mode: TravelMode): Person {
  return {
    id: nanoid(),
    label: getDefaultLabel(personIndex),
    place: null,
    mode,
    ...NO_ACCESS_FLAGS,
  };
}

/** The number of a default label, or the first code point of any other label in upper case. */
export function getInitial(label: string): string {
  const [firstCodePoint = ""] = label.trim();
  return DEFAULT_LABEL_PATTERN.exec(label)?.[1] ?? firstCodePoint.toUpperCase();
}

/** Labels of the access flags that apply to `person`; none for a driver. */
export function listAccessLabels(person: Person): string[] {
  if (!hasAccessNeeds(person)) return [];
  return ACCESS_FLAG_NAMES.filter((name) => person[name]).map((name) => ACCESS_LABELS[name]);
}
