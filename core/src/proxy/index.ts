export * from "./contract";
export * from "./ProxyError";
