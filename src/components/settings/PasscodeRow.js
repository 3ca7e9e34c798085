import { useState } from "react";

import { useQuickUnlock } from "../../hooks/useQuickUnlock";
import ActionSheet from "../common/ActionSheet";
import MenuRow from "../common/MenuRow";
import { changeSetting } from "./changeSetting";

const PasscodeRow = ({ onChoosePasscode }) => {
  const { settings, removePasscode } = useQuickUnlock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="dialpad"
        label="App passcode"
        description={settings.passcode ? "On" : "Off. Recommended on a shared phone"}
        onPress={settings.passcode ? () => setIsSheetOpen(true) : onChoosePasscode}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title="App passcode"
        actions={[
          { icon: "pencil-outline", label: "Change passcode", onPress: onChoosePasscode },
          {
            icon: "lock-open-variant-outline",
            label: "Turn off passcode",
            isDestructive: true,
            onPress: () => changeSetting(removePasscode),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default PasscodeRow;
