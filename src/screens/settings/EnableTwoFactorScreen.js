import CodeEntry from "../../components/auth/CodeEntry";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import ErrorState from "../../components/common/ErrorState";
import FormPage from "../../components/common/FormPage";
import HeaderBar from "../../components/common/HeaderBar";
import { showToast } from "../../components/common/showToast";
import SkeletonRows from "../../components/common/SkeletonRows";
import SecretCard from "../../components/settings/SecretCard";
import { useAccount } from "../../hooks/useAccount";
import { useEnrolment } from "../../hooks/useEnrolment";

const ACTIVITY = "Two-factor set-up";

const EnableTwoFactorScreen = ({ navigation }) => {
  const { confirmEnrolment } = useAccount();
  const { enrolment, errorMessage, retry } = useEnrolment(ACTIVITY);

  const submitCode = async (code) => {
    await confirmEnrolment(code);
    showToast({ tone: "success", title: "Two-factor sign-in is on" });
    navigation.popTo("Main");
  };

  return (
    <>
      <HeaderBar title="Two-factor sign-in" onBack={navigation.goBack} />
      <FormPage>
        {errorMessage && (
          <ErrorState title={errorMessage} message="Your sign-in is unchanged." onRetry={retry} />
        )}
        {!enrolment && !errorMessage && <SkeletonRows rowCount={3} label="Creating your key" />}
        {enrolment && (
          <>
            <AppText color="textSecondary">
              Signing in will take your password and a code from an authenticator app.
            </AppText>
            <SecretCard {...enrolment} />
            <Card title="2. Enter the code it shows">
              <CodeEntry activity={ACTIVITY} onSubmit={submitCode} />
              <AppText variant="caption" color="textSecondary">
                Two-factor starts once the code is accepted. Your other devices then ask you to sign
                in again.
              </AppText>
            </Card>
          </>
        )}
      </FormPage>
    </>
  );
};

export default EnableTwoFactorScreen;
