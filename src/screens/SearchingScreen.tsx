import SearchFailure from "../components/Searching/SearchFailure";
import SearchProgress from "../components/Searching/SearchProgress";
import { useSearchRun } from "../hooks/Searching/useSearchRun";
import type { RootScreenProps } from "../navigation/types";

const SearchingScreen = ({ navigation }: RootScreenProps<"Searching">) => {
  const run = useSearchRun();
  if (!run) return null;
  if (run.error) return <SearchFailure plan={run.plan} error={run.error} />;
  return <SearchProgress run={run} onCancel={() => navigation.goBack()} />;
};

export default SearchingScreen;
