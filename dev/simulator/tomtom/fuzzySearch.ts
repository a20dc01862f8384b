import { hashToInteger } from "../hash";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import { findAddressByPostcode, searchAddresses, type Address } from "./addresses";

const DEFAULT_LIMIT = 10;
const COUNTRY = { countryCode: "GB", country: "United Kingdom", countryCodeISO3: "GBR" };

/** The search index of each result type. */
const INDEX_NAMES = new Map([
  ["POI", "POI"],
  ["Point Address", "PAD"],
  ["Street", "Str"],
]);

function formatResult(type: string, { lat, lon }: Address, address: object) {
  return {
    type,
    id: `GB/${hashToInteger(`${lat},${lon}/${JSON.stringify(address)}`, 2 ** 32)}`,
    address: { ...address, ...COUNTRY },
    position: { lat, lon },
  };
}

/** As at TomTom, `postalCode` holds only the first part of the postcode. */
function formatLocality({ district, postcode }: Address) {
  return {
    municipalitySubdivision: district,
    municipality: "London",
    postalCode: postcode.slice(0, postcode.indexOf(" ")),
    extendedPostalCode: postcode,
  };
}

function formatPostcodeResult(address: Address) {
  const freeformAddress = `London (${address.district}), ${address.postcode}`;
  return formatResult("Street", address, {
    streetName: "",
    ...formatLocality(address),
    freeformAddress,
  });
}

function formatAddressResult(address: Address, houseNumber: string | undefined) {
  const { type, name, street, postcode } = address;
  if (type === "Geography") {
    return formatResult(type, address, { municipality: name, freeformAddress: name });
  }
  const fields = { streetName: street, ...formatLocality(address) };
  if (type === "POI") {
    const freeformAddress = `${street}, London, ${postcode}`;
    return { ...formatResult(type, address, { ...fields, freeformAddress }), poi: { name } };
  }
  if (houseNumber) {
    return formatResult("Point Address", address, {
      streetNumber: houseNumber,
      ...fields,
      freeformAddress: `${houseNumber} ${street}, London, ${postcode}`,
    });
  }
  const freeformAddress = `${street}, London, ${fields.postalCode}`;
  return formatResult(type, address, { ...fields, freeformAddress });
}

type SearchResult = ReturnType<typeof formatResult>;

/** `extendedPostalCodesFor` lists the only indexes whose results have a full postcode. */
function limitPostcode(result: SearchResult, indexNames: string[] | undefined) {
  if (!indexNames || indexNames.includes(INDEX_NAMES.get(result.type) ?? "")) return result;
  return { ...result, address: { ...result.address, extendedPostalCode: undefined } };
}

function findResults(text: string): SearchResult[] {
  const postcodeMatch = findAddressByPostcode(text);
  if (postcodeMatch) return [formatPostcodeResult(postcodeMatch)];
  const [houseNumberPrefix = "", houseNumber] = /^\s*(\d+[a-z]?),? /i.exec(text) ?? [];
  return searchAddresses(text.slice(houseNumberPrefix.length))
    .filter(({ type }) => !houseNumber || type === "Street")
    .map((address) => formatAddressResult(address, houseNumber));
}

/** GET /search/2/search/{query}.json */
export function handleFuzzySearch({ query }: ProviderRequest, text: string): ProviderResponse {
  const matches = findResults(text);
  const results = matches
    .slice(0, Number(query.limit ?? DEFAULT_LIMIT))
    .map((result) => limitPostcode(result, query.extendedPostalCodesFor?.split(",")));
  const summary = {
    query: text.toLowerCase(),
    queryType: "NON_NEAR",
    numResults: results.length,
    offset: 0,
    totalResults: matches.length,
  };
  return { status: 200, body: { summary, results } };
}
