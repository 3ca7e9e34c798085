import AuthLayout from "../../components/auth/AuthLayout";
import CodeEntry from "../../components/auth/CodeEntry";
import ActionButton from "../../components/common/ActionButton";
import AppText from "../../components/common/AppText";
import useBackButton from "../../components/common/useBackButton";
import { useAccount } from "../../hooks/useAccount";

const CodeScreen = () => {
  const { submitCode, cancelSignIn } = useAccount();
  useBackButton(cancelSignIn);

  return (
    <AuthLayout title="Enter your code" message="Your authenticator app shows it under Laurel.">
      <CodeEntry activity="Sign-in" onSubmit={submitCode} autoFocus />
      <AppText variant="caption" color="textSecondary">
        Lost your authenticator? Your administrator can reset two-factor sign-in for you.
      </AppText>
      <ActionButton variant="text" label="Back to sign in" onPress={cancelSignIn} />
    </AuthLayout>
  );
};

export default CodeScreen;
