import { timingSchema } from "@evenway/core";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { describeClockZone, TIMING_LABELS } from "../../utils/timeText";
import Card from "../Global/Card";
import Section from "../Global/Section";
import SegmentedControl from "../Global/SegmentedControl";
import TimeControls from "./TimeControls";

const TIMING_OPTIONS = timingSchema.options.map((value) => ({
  value,
  label: TIMING_LABELS[value],
}));

const TimingSection = () => {
  const { draft, setTiming, setTime } = useStore(useServices().planStore);
  const timeMs = draft.time === null ? null : Date.parse(draft.time);
  return (
    <Section
      title="When?"
      index={2}
      footnote={timeMs === null ? undefined : describeClockZone(timeMs)}
    >
      <Card style={styles.card}>
        <SegmentedControl
          accessibilityLabel="When"
          options={TIMING_OPTIONS}
          value={draft.timing}
          onChange={setTiming}
        />
        {timeMs !== null && <TimeControls timeMs={timeMs} onChange={setTime} />}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
});

export default TimingSection;
