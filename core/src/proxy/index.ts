export * from "./contract";
export * from "./httpResponse";
export * from "./ProxyError";
