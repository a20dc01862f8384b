import type { CompletedSearch, MeetingResult } from "@evenway/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";
import { useResultsMap } from "../../hooks/Results/useResultsMap";
import { formatCount } from "../../utils/planText";
import BackButton from "../Global/BackButton";
import FadeIn from "../Global/FadeIn";
import IconButton from "../Global/IconButton";
import MapLayout from "../Map/MapLayout";
import HelpSheet from "./HelpSheet";
import ResultCard from "./ResultCard";
import ResultsFooter from "./ResultsFooter";
import ResultsHeader from "./ResultsHeader";

/** In a shorter window the map has no room for every pin, so it starts zoomed in. */
const MIN_OVERVIEW_WINDOW_HEIGHT = 640;

/** The list's header changes height when a banner appears, which must not scroll the list. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RankedResultsProps {
  search: CompletedSearch;
  onOpenResult: (result: MeetingResult) => void;
}

const RankedResults = ({ search, onOpenResult }: RankedResultsProps) => {
  const { plan, results } = search;
  const { playHaptic } = useServices();
  const isMotionEnabled = useIsMotionEnabled();
  const listRef = useRef<FlashListRef<MeetingResult>>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { height, fontScale } = useWindowDimensions();
  const [zoomChoice, setZoomChoice] = useState<boolean>();
  const isZoomedIn = zoomChoice ?? height / fontScale < MIN_OVERVIEW_WINDOW_HEIGHT;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useAnnouncement(`${formatCount(results.length, "place")} found`);

  const handlePinPress = (index: number) => {
    playHaptic("selection");
    setSelectedIndex(index);
    // `scrollToIndex` stops short of the footer, which leaves the last card under the home bar.
    const offset = listRef.current?.getLayout(index)?.y ?? 0;
    listRef.current?.scrollToOffset({
      offset,
      animated: isMotionEnabled,
      skipFirstItemOffset: false,
    });
  };
  const mapContent = useResultsMap(search, { selectedIndex, isZoomedIn, onSelect: handlePinPress });
  const scaleMinutes = Math.max(1, ...results.map(({ maxMinutes }) => maxMinutes));

  return (
    <MapLayout
      {...mapContent}
      maxMapRatio={0.29}
      panelColor="background"
      controls={
        <>
          <BackButton variant="floating" />
          <IconButton
            icon={isZoomedIn ? "people-outline" : "scan-outline"}
            variant="floating"
            accessibilityLabel={isZoomedIn ? "Show everyone on the map" : "Zoom in on the places"}
            onPress={() => setZoomChoice(!isZoomedIn)}
          />
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={({ candidate }) => candidate.stopId}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        ListHeaderComponent={
          <ResultsHeader search={search} onHelpPress={() => setIsHelpOpen(true)} />
        }
        ListHeaderComponentStyle={styles.gutter}
        ListFooterComponent={<ResultsFooter search={search} />}
        ListFooterComponentStyle={styles.gutter}
        renderItem={({ item, index }) => (
          <FadeIn index={index} style={[styles.gutter, styles.item]}>
            <ResultCard
              result={item}
              plan={plan}
              scaleMinutes={scaleMinutes}
              isHighlighted={index === selectedIndex}
              onPress={() => onOpenResult(item)}
            />
          </FadeIn>
        )}
      />
      {isHelpOpen && <HelpSheet plan={plan} onClose={() => setIsHelpOpen(false)} />}
    </MapLayout>
  );
};

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg },
  item: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

export default RankedResults;
