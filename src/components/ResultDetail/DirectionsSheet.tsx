import type { Plan } from "@evenway/core";
import { useState } from "react";
import { NAVIGATION_APPS, type NavigationApp } from "../../constants/navigationApps";
import type { Trip } from "../../utils/trips";
import Chevron from "../Global/Chevron";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Sheet from "../Global/Sheet";
import TextButton from "../Global/TextButton";
import StartPicker from "./StartPicker";

interface DirectionsSheetProps {
  plan: Plan;
  trips: Trip[];
  onClose: () => void;
}

function describeApp({ supportsDriving, supportsArrivalTime }: NavigationApp, plan: Plan): string {
  const modes = supportsDriving ? "Public transport or driving" : "Public transport";
  return supportsArrivalTime && plan.time !== null ? `${modes}, at your planned time` : modes;
}

/** Asks for an app, then for whose start to use. */
const DirectionsSheet = ({ plan, trips, onClose }: DirectionsSheetProps) => {
  const [selectedApp, setSelectedApp] = useState<NavigationApp | null>(null);
  return (
    <Sheet title={selectedApp ? "Whose start?" : "Open directions in"} onClose={onClose}>
      {selectedApp ? (
        <>
          <RowGroup>
            <ListRow
              title={selectedApp.name}
              subtitle={
                plan.time !== null && !selectedApp.supportsArrivalTime
                  ? "Set your time in the app"
                  : undefined
              }
              leading={<IconCircle icon={selectedApp.icon} size={40} />}
              control={
                <TextButton
                  label="Change"
                  accessibilityLabel="Change app"
                  onPress={() => setSelectedApp(null)}
                />
              }
            />
          </RowGroup>
          <StartPicker app={selectedApp} plan={plan} trips={trips} onOpen={onClose} />
        </>
      ) : (
        <RowGroup>
          {NAVIGATION_APPS.map((app) => (
            <ListRow
              key={app.name}
              title={app.name}
              subtitle={describeApp(app, plan)}
              leading={<IconCircle icon={app.icon} size={40} />}
              trailing={<Chevron />}
              onPress={() => setSelectedApp(app)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
};

export default DirectionsSheet;
