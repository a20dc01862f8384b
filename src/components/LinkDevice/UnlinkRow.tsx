import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../Global/AppText";
import Button from "../Global/Button";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import Sheet from "../Global/Sheet";

const UnlinkRow = () => {
  const { syncEngine, toastStore } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const unlinkDevice = async () => {
    setIsConfirming(false);
    const message = await syncEngine.unlinkDevice().then(
      () => "This device is unlinked",
      () => "Couldn’t unlink this device. Try again.",
    );
    toastStore.getState().showToast({ message });
  };

  return (
    <>
      <ListRow
        title="Unlink this device"
        titleColor="danger"
        subtitle="Home and Work stay on each device"
        leading={<IconCircle icon="unlink" tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title="Unlink this device?" onClose={() => setIsConfirming(false)}>
          <AppText color="secondaryText">
            Every device keeps Home and Work as they are now. Later changes here won’t reach your
            other devices, and theirs won’t reach this one.
          </AppText>
          <Button label="Unlink" variant="danger" onPress={() => void unlinkDevice()} />
        </Sheet>
      )}
    </>
  );
};

export default UnlinkRow;
