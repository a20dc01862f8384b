import type { AccessFlags } from "@evenway/core";
import { ACCESS_FLAG_NAMES, ACCESS_LABELS } from "../../utils/people";
import type { IconName } from "../Global/Icon";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";
import AccessRow from "./AccessRow";

const ACCESS_ROWS: Record<keyof AccessFlags, { icon: IconName; subtitle?: string }> = {
  stepFree: { icon: "accessibility", subtitle: "From street to train" },
  noStairs: { icon: "footsteps" },
  noEscalators: { icon: "trending-up" },
};

interface AccessSectionProps {
  flags: AccessFlags;
  onChange: (changes: Partial<AccessFlags>) => void;
}

const AccessSection = ({ flags, onChange }: AccessSectionProps) => (
  <Section
    title="Access"
    index={3}
    footnote="We’ll tell you when access on a route isn’t confirmed."
  >
    <RowGroup>
      {ACCESS_FLAG_NAMES.map((name) => (
        <AccessRow
          key={name}
          title={ACCESS_LABELS[name]}
          {...ACCESS_ROWS[name]}
          isOn={flags[name]}
          onChange={(isOn) => onChange({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  </Section>
);

export default AccessSection;
