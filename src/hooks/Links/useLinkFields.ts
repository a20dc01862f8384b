import type { Place, SearchLink } from "@evenway/core";
import { useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { listLinkFields, type LinkField } from "../../services/links/linkFields";
import { resolvePlaces, type Resolution } from "../../services/links/resolvePlace";

interface LinkFields {
  fields: LinkField[];
  choosePlace: (field: LinkField, place: Place) => void;
}

/** Resolves the places of `link`. Unmounting aborts the lookups. */
export function useLinkFields(link: SearchLink): LinkFields {
  const { journeyClient, location, savedPlacesStore } = useServices();
  const [resolutions, setResolutions] = useState<Partial<Record<number, Resolution>>>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const references = listLinkFields(link).map(({ reference }) => reference);
    const savedPlaces = savedPlacesStore.getState().places;
    const lookups = resolvePlaces(references, { journeyClient, location, savedPlaces, signal });
    lookups.forEach((lookup, index) => {
      void lookup.then((resolution) => {
        if (!signal.aborted) setResolutions((previous) => ({ ...previous, [index]: resolution }));
      });
    });
    return () => controller.abort();
  }, [link, journeyClient, location, savedPlacesStore]);

  const fields = listLinkFields(link).map((field, index) => ({
    ...field,
    resolution: resolutions[index] ?? null,
  }));
  return {
    fields,
    choosePlace: (field, place) =>
      setResolutions((previous) => ({ ...previous, [fields.indexOf(field)]: { place } })),
  };
}
