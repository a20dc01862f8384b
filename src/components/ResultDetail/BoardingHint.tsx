import { isHintDue, type Boarding } from "@evenway/core";
import { useNowAt } from "../../hooks/ResultDetail/useNowAt";
import LiveArrival from "./LiveArrival";

interface BoardingHintProps {
  boarding: Boarding;
}

/** Mounts the live arrival, and with it the polling, only while the hint is due. */
const BoardingHint = ({ boarding }: BoardingHintProps) => {
  const nowMs = useNowAt([boarding.hintStartMs, boarding.hintEndMs]);
  return isHintDue(boarding, nowMs) ? <LiveArrival boarding={boarding} /> : null;
};

export default BoardingHint;
