import { hasAccessNeeds, type Plan } from "@evenway/core";
import { ACCESS_UNCONFIRMED_LABEL } from "../../utils/resultText";
import RowGroup from "../Global/RowGroup";
import Sheet from "../Global/Sheet";
import NoticeRow from "../Global/NoticeRow";

const GROUP_TOPICS = [
  {
    icon: "podium",
    title: "Short and even comes first",
    text: "A place ranks higher when journeys are short and nobody travels much longer than anyone else. Walking and changes count against it a little.",
  },
  {
    icon: "scale",
    title: "What “balanced” means",
    text: "It compares the shortest journey with the longest. 100% means everyone travels for the same time. 50% means someone travels twice as long as someone else.",
  },
  {
    icon: "time",
    title: "What the numbers include",
    text: "Each person’s minutes include walking and waiting. The total, walking and changes are for the whole group.",
  },
] as const;

const EN_ROUTE_TOPICS = [
  {
    icon: "podium",
    title: "Least extra travel comes first",
    text: "We add your detour to the other person’s journey. The place with the smallest total ranks highest.",
  },
  {
    icon: "git-merge",
    title: "What “detour” means",
    text: "It’s how much longer you travel by stopping there than by going straight to your destination. Time spent together, or waiting for each other, isn’t counted.",
  },
] as const;

const ACCESS_TOPIC = {
  icon: "accessibility",
  title: ACCESS_UNCONFIRMED_LABEL,
  text: "We asked for a route that meets everyone’s access needs, but the journey data can’t vouch for every part of it. Check before you travel.",
} as const;

interface HelpSheetProps {
  plan: Plan;
  onClose: () => void;
}

const HelpSheet = ({ plan, onClose }: HelpSheetProps) => (
  <Sheet title="How places are ranked" onClose={onClose}>
    <RowGroup>
      {(plan.onwardDestination ? EN_ROUTE_TOPICS : GROUP_TOPICS).map((topic) => (
        <NoticeRow key={topic.title} {...topic} />
      ))}
      {plan.people.some(hasAccessNeeds) && <NoticeRow {...ACCESS_TOPIC} />}
    </RowGroup>
  </Sheet>
);

export default HelpSheet;
