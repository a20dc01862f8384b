export * from "./linkCode";
export * from "./placeRecord";
export * from "./replica";
