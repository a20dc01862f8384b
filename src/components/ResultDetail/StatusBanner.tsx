import { getLastArrivalMs, MINUTE_MS } from "@evenway/core";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useNow } from "../../hooks/Global/useNow";
import { type Trip } from "../../utils/trips";
import Banner from "../Global/Banner";

interface StatusBannerProps {
  trips: Trip[];
}

/** Says why the times on screen may not be current. */
const StatusBanner = ({ trips }: StatusBannerProps) => {
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);
  if (nowMs > getLastArrivalMs(trips.map(({ route }) => route))) {
    return <Banner icon="time" message="These times have passed – search again" />;
  }
  return isOnline ? null : (
    <Banner icon="cloud-offline" message="No connection – showing saved journeys" />
  );
};

export default StatusBanner;
