import type { AccessFlags } from "@evenway/core";
import { Switch } from "react-native";
import { useTheme } from "../../hooks/Global/useTheme";
import { ACCESS_FLAG_NAMES, ACCESS_LABELS } from "../../utils/people";
import type { IconName } from "../Global/Icon";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";

const ACCESS_ROWS: Record<keyof AccessFlags, { icon: IconName; subtitle?: string }> = {
  stepFree: { icon: "accessibility", subtitle: "From street to train" },
  noStairs: { icon: "footsteps" },
  noEscalators: { icon: "trending-up" },
};

interface AccessSectionProps {
  flags: AccessFlags;
  onChange: (changes: Partial<AccessFlags>) => void;
}

const AccessSection = ({ flags, onChange }: AccessSectionProps) => {
  const { colors } = useTheme();
  return (
    <Section
      title="Access"
      index={3}
      footnote="We’ll tell you when access on a route isn’t confirmed."
    >
      <RowGroup>
        {ACCESS_FLAG_NAMES.map((name) => (
          <ListRow
            key={name}
            title={ACCESS_LABELS[name]}
            subtitle={ACCESS_ROWS[name].subtitle}
            leading={<IconCircle icon={ACCESS_ROWS[name].icon} />}
            control={
              <Switch
                aria-label={ACCESS_LABELS[name]}
                value={flags[name]}
                onValueChange={(isOn) => onChange({ [name]: isOn })}
                trackColor={{ true: colors.primary, false: colors.outline }}
                thumbColor={colors.onFill}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AccessSection;
