export * from "./geo";
export * from "./journey";
export * from "./links";
export * from "./model";
export * from "./proxy";
export * from "./sync";
export * from "./search";
export * from "./time";
