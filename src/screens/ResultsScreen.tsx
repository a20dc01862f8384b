import EmptyResults from "../components/Results/EmptyResults";
import RankedResults from "../components/Results/RankedResults";
import { useCompletedSearch } from "../hooks/Results/useCompletedSearch";
import type { RootScreenProps } from "../navigation/types";

const ResultsScreen = ({ navigation, route }: RootScreenProps<"Results">) => {
  const { planId } = route.params;
  const search = useCompletedSearch(planId);
  if (!search || search.results.length === 0) return <EmptyResults plan={search?.plan} />;
  return (
    <RankedResults
      search={search}
      onOpenResult={({ candidate }) =>
        navigation.navigate("ResultDetail", { planId, stopId: candidate.stopId })
      }
    />
  );
};

export default ResultsScreen;
