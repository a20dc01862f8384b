import type { PlaceReference, SearchLink } from "@evenway/core";
import { getDefaultLabel } from "../../utils/people";
import type { Resolution } from "./resolvePlace";

export const OWN_LABEL = "You";

/** One place that a link needs: a person's start, or the destination. */
export interface LinkField {
  label: string;
  question: string;
  reference: PlaceReference;
  /** Null while the lookup is pending. */
  resolution: Resolution | null;
}

function createField(label: string, question: string, reference: PlaceReference): LinkField {
  return { label, question, reference, resolution: null };
}

/** Lists one field per person, in the order of `people`, then one for the destination if any. */
export function listLinkFields({ people, destination }: SearchLink): LinkField[] {
  const startFields = people.map(({ start }, index) => {
    const label = getDefaultLabel(index);
    if (!destination) return createField(label, `Where does ${label} start?`, start);
    return index === 0
      ? createField(OWN_LABEL, "Where are you starting from?", start)
      : createField(label, "Where does the other person start?", start);
  });
  return destination
    ? [...startFields, createField("On the way to", "Where are you heading?", destination)]
    : startFields;
}
