export { createSearch, type Search, type SearchDependencies } from "./createSearch";
export { LocationError } from "./LocationError";
export { findPlanProblem } from "./planProblem";
export { calculateScore } from "./score";
export { calculateSearchArea } from "./searchArea";
