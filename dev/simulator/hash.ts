import { createHash } from "node:crypto";

/** Maps `key` to an integer in [0, `range`). It gives the simulator repeatable variation. */
export function hashToInteger(key: string, range: number): number {
  return createHash("sha1").update(key).digest().readUInt32BE() % range;
}
