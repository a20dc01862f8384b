import { MINUTE_MS, type Plan } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useNow } from "../../hooks/Global/useNow";
import { useRecentPlans } from "../../hooks/Plan/useRecentPlans";
import type { RootNavigation } from "../../navigation/types";
import { describeGroup } from "../../utils/planText";
import { formatTimeWithDay } from "../../utils/timeText";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";
import TextButton from "../Global/TextButton";

interface RecentSectionProps {
  onReuse: () => void;
}

const RecentSection = ({ onReuse }: RecentSectionProps) => {
  const navigation = useNavigation<RootNavigation>();
  const { searches, reusePlan, clearPlans } = useRecentPlans();
  const nowMs = useNow(MINUTE_MS);
  if (searches.length === 0) return null;

  const handleReuse = (plan: Plan) => {
    reusePlan(plan);
    onReuse();
  };

  return (
    <Section
      title="Recent"
      index={3}
      action={
        <TextButton label="Clear" accessibilityLabel="Clear recent plans" onPress={clearPlans} />
      }
      footnote="Recent plans stay on this device."
    >
      <RowGroup>
        {searches.map(({ plan, results: [winner], checkedAt }) => (
          <ListRow
            key={plan.id}
            overline={`Checked at ${formatTimeWithDay(Date.parse(checkedAt), nowMs)}`}
            title={describeGroup(plan)}
            subtitle={winner ? `Fairest: ${winner.candidate.name}` : "No meeting point found"}
            leading={<IconCircle icon={plan.onwardDestination ? "git-merge" : "time"} size={40} />}
            onPress={() => handleReuse(plan)}
            accessibilityHint="Uses this plan again"
            control={
              winner && (
                <TextButton
                  label="Results"
                  accessibilityLabel={`Results for ${describeGroup(plan)}`}
                  onPress={() => navigation.navigate("Results", { planId: plan.id })}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RecentSection;
