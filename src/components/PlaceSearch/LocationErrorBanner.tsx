import type { LocationErrorCode } from "@evenway/core";
import { useServices } from "../../contexts/ServicesContext";
import { LOCATION_ERROR_MESSAGES } from "../../utils/errorText";
import Banner from "../Global/Banner";

interface LocationErrorBannerProps {
  code: LocationErrorCode;
  onRetry: () => void;
}

const LocationErrorBanner = ({ code, onRetry }: LocationErrorBannerProps) => {
  const { links } = useServices();
  const action =
    code === "locationDenied"
      ? { label: "Open Settings", onPress: () => void links.openAppSettings() }
      : { label: "Retry", onPress: onRetry };
  return <Banner message={LOCATION_ERROR_MESSAGES[code]} action={action} />;
};

export default LocationErrorBanner;
