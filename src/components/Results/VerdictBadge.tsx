import type { MeetingResult } from "@evenway/core";
import { formatBalance, formatDetour } from "../../utils/resultText";
import Badge from "../Global/Badge";

const MIN_GOOD_BALANCE = 0.7;
const MAX_GOOD_DETOUR_MINUTES = 10;

interface VerdictBadgeProps {
  result: MeetingResult;
}

/** The balance of a result, or its detour if the plan is en-route. */
const VerdictBadge = ({ result: { balance, enRoute } }: VerdictBadgeProps) => {
  const label = enRoute
    ? formatDetour(enRoute.detourMinutes)
    : `${formatBalance(balance)} balanced`;
  const isGood = enRoute
    ? enRoute.detourMinutes <= MAX_GOOD_DETOUR_MINUTES
    : balance >= MIN_GOOD_BALANCE;
  return <Badge label={label} tone={isGood ? "success" : "neutral"} />;
};

export default VerdictBadge;
