import CodeEntry from "../../components/auth/CodeEntry";
import AlertBanner from "../../components/common/AlertBanner";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import FormPage from "../../components/common/FormPage";
import HeaderBar from "../../components/common/HeaderBar";
import { showToast } from "../../components/common/showToast";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useSession } from "../../hooks/useSession";
import { disableTwoFactor } from "../../services/account/twoFactor";

const DisableTwoFactorScreen = ({ navigation }) => {
  const session = useSession();

  const submitCode = async (code) => {
    await disableTwoFactor(session, code);
    showToast({ title: "Two-factor sign-in is off" });
    navigation.popTo("Main");
  };

  return (
    <>
      <HeaderBar title="Two-factor sign-in" onBack={navigation.goBack} />
      <ConnectionStrip />
      <FormPage>
        <AlertBanner
          tone="success"
          icon="shield-check-outline"
          title="Your account is protected"
          message="Signing in takes your password and a code from your authenticator app."
        />
        <Card title="Turn it off">
          <AppText color="textSecondary">
            Enter a new code from your authenticator. Your password alone will then sign you in.
          </AppText>
          <CodeEntry activity="Turning it off" onSubmit={submitCode} />
        </Card>
      </FormPage>
    </>
  );
};

export default DisableTwoFactorScreen;
