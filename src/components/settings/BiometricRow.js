import { useBiometricMethod, useQuickUnlock } from "../../hooks/useQuickUnlock";
import SwitchRow from "../common/SwitchRow";
import { changeSetting } from "./changeSetting";

const BiometricRow = () => {
  const { settings, enableBiometrics, disableBiometrics } = useQuickUnlock();
  const method = useBiometricMethod();

  return (
    <SwitchRow
      icon={method?.icon ?? "fingerprint"}
      label={method?.label ?? "Face or fingerprint"}
      description={
        method === null
          ? "Set a screen lock in the phone’s settings first"
          : "Lets in anyone who can unlock this phone"
      }
      value={settings.isBiometricEnabled}
      isDisabled={!method && !settings.isBiometricEnabled}
      onChange={(isEnabled) => changeSetting(isEnabled ? enableBiometrics : disableBiometrics)}
    />
  );
};

export default BiometricRow;
