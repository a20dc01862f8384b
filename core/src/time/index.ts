export * from "./durations";
export * from "./londonTime";
export * from "./planTime";
