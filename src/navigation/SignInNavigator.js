import { useState } from "react";

import { useAccount } from "../hooks/useAccount";
import CodeScreen from "../screens/auth/CodeScreen";
import PasswordResetScreen from "../screens/auth/PasswordResetScreen";
import SignInScreen from "../screens/auth/SignInScreen";

const SignInNavigator = () => {
  const { status } = useAccount();
  const [email, setEmail] = useState("");
  const [isResettingPassword, setIsResettingPassword] = useState(false);

  if (status === "awaitingCode") return <CodeScreen />;
  if (isResettingPassword) {
    return (
      <PasswordResetScreen initialEmail={email} onBack={() => setIsResettingPassword(false)} />
    );
  }
  return (
    <SignInScreen
      initialEmail={email}
      onEmailChange={setEmail}
      onForgotPassword={() => setIsResettingPassword(true)}
    />
  );
};

export default SignInNavigator;
