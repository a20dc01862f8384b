import {
  findTimeProblem,
  formatIsoTime,
  getDefaultPlanTime,
  MAX_PERSON_COUNT,
  MIN_PERSON_COUNT,
  planSchema,
  refreshSavedPlaces,
  type Person,
  type Plan,
  type PlanInput,
  type SavedPlaces,
  type Timing,
  type TravelMode,
} from "@evenway/core";
import { nanoid } from "nanoid/non-secure";
import { z } from "zod";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import type { KeyValueStorage } from "../dependencies";
import { createPerson, getDefaultLabel, isDefaultLabel } from "../utils/people";
import { createPersistOptions } from "./persistence";

const draftSchema = planSchema.pick({ people: true, timing: true, time: true });
export type Draft = z.infer<typeof draftSchema>;

const DRAFT_FORMAT = { key: "evenway.draft", version: 1, schema: z.object({ draft: draftSchema }) };

type PersonChanges = Partial<Omit<Person, "id">>;

interface PlanState {
  draft: Draft;
  /** Why a link opened Plan instead of searching. The next edit clears it. */
  notice: string | null;
  loadDraft: (draft: Draft, notice?: string) => void;
  /** Returns the new person, or null if the plan is full. */
  addPerson: (mode: TravelMode) => Person | null;
  removePerson: (personId: string) => void;
  updatePerson: (personId: string, changes: PersonChanges) => void;
  /** Sets the mode of everyone who has no starting point yet. */
  applyDefaultMode: (mode: TravelMode) => void;
  /** Moves everyone who starts at Home or Work to where that place is now. */
  applySavedPlaces: (savedPlaces: SavedPlaces) => void;
  setTiming: (timing: Timing) => void;
  setTime: (timeMs: number) => void;
}

export function createEmptyDraft(mode: TravelMode): Draft {
  return { people: [createPerson(0, mode), createPerson(1, mode)], timing: "now", time: null };
}

/** Gives `draft` a new identity, so that each search has its own results. */
export function createPlan(draft: PlanInput): Plan {
  return { ...draft, id: nanoid(), createdAt: formatIsoTime(Date.now()) };
}

function renumberDefaultLabels(people: Person[]): Person[] {
  return people.map((person, index) =>
    isDefaultLabel(person.label) ? { ...person, label: getDefaultLabel(index) } : person,
  );
}

function keepOrCreateFutureTime(time: string | null): string {
  const nowMs = Date.now();
  const isUsable = time !== null && findTimeProblem(Date.parse(time), nowMs) === null;
  return isUsable ? time : formatIsoTime(getDefaultPlanTime(nowMs));
}

export function createPlanStore(storage: KeyValueStorage) {
  return createStore<PlanState>()(
    persist(
      (set, get) => {
        const updateDraft = (changes: Partial<Draft>) =>
          set({ draft: { ...get().draft, ...changes }, notice: null });

        const mapPeople = (getChanges: (person: Person) => PersonChanges): Draft => {
          const { draft } = get();
          const people = draft.people.map((person) => ({ ...person, ...getChanges(person) }));
          return { ...draft, people };
        };

        return {
          draft: createEmptyDraft("transit"),
          notice: null,
          loadDraft: ({ people, timing, time }, notice) =>
            set({ draft: { people, timing, time }, notice: notice ?? null }),
          addPerson: (mode) => {
            const { people } = get().draft;
            if (people.length >= MAX_PERSON_COUNT) return null;
            const person = createPerson(people.length, mode);
            updateDraft({ people: [...people, person] });
            return person;
          },
          removePerson: (personId) => {
            const people = get().draft.people.filter(({ id }) => id !== personId);
            if (people.length < MIN_PERSON_COUNT) return;
            updateDraft({ people: renumberDefaultLabels(people) });
          },
          updatePerson: (personId, changes) =>
            updateDraft(mapPeople(({ id }) => (id === personId ? changes : {}))),
          applyDefaultMode: (mode) =>
            updateDraft(mapPeople(({ place }) => (place ? {} : { mode }))),
          applySavedPlaces: (savedPlaces) =>
            set({ draft: refreshSavedPlaces(get().draft, savedPlaces) }),
          setTiming: (timing) =>
            updateDraft({
              timing,
              time: timing === "now" ? null : keepOrCreateFutureTime(get().draft.time),
            }),
          setTime: (timeMs) => updateDraft({ time: formatIsoTime(timeMs) }),
        };
      },
      createPersistOptions(storage, DRAFT_FORMAT),
    ),
  );
}
