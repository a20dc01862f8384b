export * from "./arrivalHint";
export * from "./keepValidElements";
export * from "./meetingResult";
export * from "./place";
export * from "./plan";
export * from "./route";
export * from "./searchRun";
export * from "./station";
