import type { CompletedSearch, MeetingResult } from "@evenway/core";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import { describeRank } from "../../utils/journeyText";
import { getMeetingTimeMs, listTrips } from "../../utils/trips";
import AppText from "../Global/AppText";
import ContentColumn from "../Global/ContentColumn";
import FadeIn from "../Global/FadeIn";
import ActionBar from "./ActionBar";
import DirectionsSheet from "./DirectionsSheet";
import HeroBar from "./HeroBar";
import HeroFigures from "./HeroFigures";
import ShareSheet from "./ShareSheet";
import StatusBanner from "./StatusBanner";
import TripCard from "./TripCard";

interface ResultDetailViewProps {
  search: CompletedSearch;
  result: MeetingResult;
}

const ResultDetailView = ({ search, result }: ResultDetailViewProps) => {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<"directions" | "share" | null>(null);
  const { plan, candidateCount, failedCount } = search;
  const trips = listTrips(plan, result);
  const meeting = { point: result.candidate, timeMs: getMeetingTimeMs(plan, result) };
  const handleClose = () => setOpenSheet(null);

  return (
    <View style={styles.screen}>
      <HeroBar
        overline={describeRank(result, candidateCount - failedCount)}
        title={result.candidate.name}
      />
      <ScrollView>
        <HeroFigures result={result} meetingTimeMs={meeting.timeMs} />
        <ContentColumn style={styles.content}>
          <StatusBanner trips={trips} />
          {trips.map((trip, index) => (
            <FadeIn key={trip.id} index={index}>
              <TripCard trip={trip} timing={plan.timing} />
            </FadeIn>
          ))}
          {plan.people.some(({ mode }) => mode === "transit") && (
            <AppText variant="caption" color="secondaryText" style={styles.credit}>
              Powered by TfL Open Data
            </AppText>
          )}
        </ContentColumn>
      </ScrollView>
      <ActionBar
        onOpenDirections={() => setOpenSheet("directions")}
        onShare={() => setOpenSheet("share")}
      />
      {openSheet === "directions" && (
        <DirectionsSheet plan={plan} trips={trips} onClose={handleClose} />
      )}
      {openSheet === "share" && <ShareSheet meeting={meeting} onClose={handleClose} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
  credit: { textAlign: "center" },
}));

export default ResultDetailView;
