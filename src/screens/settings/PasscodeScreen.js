import { showToast } from "../../components/common/showToast";
import PasscodeSetUp from "../../components/lock/PasscodeSetUp";

const PasscodeScreen = ({ navigation }) => {
  const handleSaved = () => {
    showToast({ tone: "success", title: "Passcode saved" });
    navigation.goBack();
  };

  return <PasscodeSetUp onSaved={handleSaved} onCancel={navigation.goBack} />;
};

export default PasscodeScreen;
