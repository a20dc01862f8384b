import ResultDetailView from "../components/ResultDetail/ResultDetailView";
import EmptyResults from "../components/Results/EmptyResults";
import { useCompletedSearch } from "../hooks/Results/useCompletedSearch";
import type { RootScreenProps } from "../navigation/types";

const ResultDetailScreen = ({ route }: RootScreenProps<"ResultDetail">) => {
  const { planId, stopId } = route.params;
  const search = useCompletedSearch(planId);
  const result = search?.results.find(({ candidate }) => candidate.stopId === stopId);
  if (!search || !result) return <EmptyResults plan={undefined} />;
  return <ResultDetailView search={search} result={result} />;
};

export default ResultDetailScreen;
