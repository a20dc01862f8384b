import { travelModeSchema, type TravelMode } from "@evenway/core";
import { TRAVEL_MODES } from "../../constants/travelModes";
import SegmentedControl from "./SegmentedControl";

const OPTIONS = travelModeSchema.options.map((value) => ({ value, ...TRAVEL_MODES[value] }));

interface TravelModeControlProps {
  accessibilityLabel: string;
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

const TravelModeControl = (props: TravelModeControlProps) => (
  <SegmentedControl options={OPTIONS} {...props} />
);

export default TravelModeControl;
