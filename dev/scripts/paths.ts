import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "../..");

export function getRepositoryPath(relativePath: string): string {
  return path.join(REPOSITORY_ROOT, relativePath);
}
