import { getItem } from "../collections";
import { hashToInteger } from "../hash";
import type { Line } from "../network/types";

const CAUSES = ["an earlier signal failure", "train cancellations", "an earlier faulty train"];
const PERIOD_MINUTES = 3 * 60;
const DISRUPTION_ODDS = 8;

/** In each three-hour period, about one line in eight has a notice. Its trains keep their times. */
export function listDisruptions(line: Line, lineTitle: string, minute: number) {
  const key = `${line.id}/${Math.floor(minute / PERIOD_MINUTES)}`;
  const hash = hashToInteger(key, DISRUPTION_ODDS * CAUSES.length);
  if (hash >= CAUSES.length) return [];
  const description = `${lineTitle}: Minor delays due to ${getItem(CAUSES, hash)}.`;
  return [{ category: "RealTime", type: "lineInfo", categoryDescription: "RealTime", description }];
}
