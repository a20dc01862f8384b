export * from "./distance";
export * from "./serviceArea";
