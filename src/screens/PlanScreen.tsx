import { useRef } from "react";
import type { ScrollView } from "react-native";
import { useStore } from "zustand";
import Banner from "../components/Global/Banner";
import Button from "../components/Global/Button";
import Header from "../components/Global/Header";
import Screen from "../components/Global/Screen";
import IntroCard from "../components/Plan/IntroCard";
import PeopleSection from "../components/Plan/PeopleSection";
import RecentSection from "../components/Plan/RecentSection";
import TimingSection from "../components/Plan/TimingSection";
import { useServices } from "../contexts/ServicesContext";
import { useIsMotionEnabled, useIsOnline } from "../hooks/Global/useDeviceStatus";
import { useStartSearch } from "../hooks/Global/useStartSearch";
import { useDraftStatus } from "../hooks/Plan/useDraftStatus";

const PlanScreen = () => {
  const draft = useStore(useServices().planStore, (state) => state.draft);
  const { canSearch, message } = useDraftStatus();
  const isOnline = useIsOnline();
  const isMotionEnabled = useIsMotionEnabled();
  const startSearch = useStartSearch();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header isTab title="Evenway" subtitle="Meet where it’s fair for everyone" />}
      footer={
        <>
          {message && <Banner message={message} icon={isOnline ? undefined : "cloud-offline"} />}
          <Button
            label="Find meeting points"
            icon="search"
            isDisabled={!canSearch}
            onPress={() => startSearch(draft)}
          />
        </>
      }
    >
      {draft.people.every(({ place }) => place === null) && <IntroCard />}
      <PeopleSection />
      <TimingSection />
      <RecentSection
        onReuse={() => scrollRef.current?.scrollTo({ y: 0, animated: isMotionEnabled })}
      />
    </Screen>
  );
};

export default PlanScreen;
