import {
  coordinatesSchema,
  keepValidElements,
  MAX_PLACE_NAME_LENGTH,
  type Address,
} from "@evenway/core";
import { z } from "zod";
import { allowMissing, optionalTextSchema, parseProviderBody } from "../proxy/providerSchemas";

const resultSchema = z.object({
  position: coordinatesSchema,
  poi: allowMissing(z.object({ name: optionalTextSchema })),
  address: allowMissing(
    z.object({
      streetNumber: optionalTextSchema,
      streetName: optionalTextSchema,
      municipalitySubdivision: optionalTextSchema,
      municipality: optionalTextSchema,
      postalCode: optionalTextSchema,
      extendedPostalCode: optionalTextSchema,
      freeformAddress: optionalTextSchema,
    }),
  ),
});
const responseSchema = z.object({ results: keepValidElements(resultSchema) });

function convertResult({ position, poi, address = {} }: z.infer<typeof resultSchema>): Address[] {
  const { streetNumber, streetName, extendedPostalCode, postalCode, freeformAddress } = address;
  const street = streetName && [streetNumber, streetName].filter(Boolean).join(" ");
  const locality = (address.municipalitySubdivision ?? address.municipality)?.split(",")[0];
  // A street can list several postcodes, and `postalCode` can end in a partial one: "SW1A 2".
  const fullPostcode = extendedPostalCode?.includes(",") ? undefined : extendedPostalCode;
  const postcode = fullPostcode ?? postalCode?.split(/[\s,]/)[0];
  const name = poi?.name ?? street ?? fullPostcode ?? freeformAddress;
  if (!name) return [];
  const details = [street, locality, postcode].filter(
    (part) => part && !name.split(", ").includes(part),
  );
  return [
    {
      ...position,
      name: name.slice(0, MAX_PLACE_NAME_LENGTH),
      detail: details.join(", "),
      kind: poi?.name ? "pointOfInterest" : "address",
    },
  ];
}

/** Converts the body of Fuzzy Search. Of results that would be displayed alike, the first stays. */
export function parseAddressResponse(body: unknown): Address[] {
  const { results } = parseProviderBody(responseSchema, body, "TomTom search");
  return results
    .flatMap(convertResult)
    .filter(
      ({ name, detail }, index, addresses) =>
        addresses.findIndex((other) => other.name === name && other.detail === detail) === index,
    );
}
