import { showToast } from "../../components/common/showToast";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import PasscodeSetUp from "../../components/lock/PasscodeSetUp";

const PasscodeScreen = () => {
  const closeScreen = useCloseScreen();
  const handleSaved = () => {
    showToast({ tone: "success", title: "Passcode saved" });
    closeScreen();
  };

  return <PasscodeSetUp onSaved={handleSaved} onCancel={closeScreen} />;
};

export default PasscodeScreen;
