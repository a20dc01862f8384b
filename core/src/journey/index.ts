export * from "./boarding";
export * from "./timeline";
