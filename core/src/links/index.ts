export { parseLink, type LinkFault, type SearchLink } from "./parseLink";
export type { PlaceReference } from "./parsePlaceReference";
