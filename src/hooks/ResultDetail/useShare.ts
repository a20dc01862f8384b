import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";

interface Share {
  shareMessage: (message: string) => void;
  hasFailed: boolean;
}

export function useShare(): Share {
  const { shareText, playHaptic } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const shareMessage = (message: string) => {
    playHaptic("impact");
    setHasFailed(false);
    shareText(message).catch(() => setHasFailed(true));
  };

  return { shareMessage, hasFailed };
}
