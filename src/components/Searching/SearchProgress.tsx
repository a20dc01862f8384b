import type { SearchRun } from "@evenway/core";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import { useSearchingMap } from "../../hooks/Searching/useSearchingMap";
import {
  describeProgress,
  getProgressAnnouncement,
  listSearchSteps,
} from "../../utils/progressText";
import Banner from "../Global/Banner";
import Button from "../Global/Button";
import MapLayout from "../Map/MapLayout";
import PanelHeading from "../Map/PanelHeading";
import LeaderCard from "./LeaderCard";
import ProgressBar from "./ProgressBar";
import StepRow from "./StepRow";

interface SearchProgressProps {
  run: SearchRun;
  onCancel: () => void;
}

const SearchProgress = ({ run, onCancel }: SearchProgressProps) => {
  const mapContent = useSearchingMap(run);
  const { bottom } = useSafeAreaInsets();
  const [leader] = run.results;
  useAnnouncement(getProgressAnnouncement(run));

  return (
    <MapLayout {...mapContent} maxMapRatio={0.42} panelColor="surface">
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <PanelHeading title="Finding a fair spot" plan={run.plan} />
        <ProgressBar
          label={describeProgress(run)}
          fraction={run.checked / Math.max(1, run.total)}
        />
        {run.isBusy && <Banner icon="hourglass" message="Journey data is busy – still checking" />}
        <View role="list" style={styles.steps}>
          {listSearchSteps(run).map((step) => (
            <StepRow key={step.id} step={step} />
          ))}
        </View>
        {leader && <LeaderCard leader={leader} />}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        <Button label="Cancel" variant="tinted" onPress={onCancel} />
      </View>
    </MapLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: 20, paddingBottom: SPACING.sm },
  steps: { gap: SPACING.sm },
  footer: { paddingHorizontal: 20, paddingTop: SPACING.sm },
});

export default SearchProgress;
