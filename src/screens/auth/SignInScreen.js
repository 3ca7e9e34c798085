import { useRef } from "react";

import { signInSchema } from "../../../domain/credentials";
import AccountField from "../../components/auth/AccountField";
import AuthLayout from "../../components/auth/AuthLayout";
import ButtonStack from "../../components/auth/ButtonStack";
import SignInNotices from "../../components/auth/SignInNotices";
import SubmitButton from "../../components/auth/SubmitButton";
import ActionButton from "../../components/common/ActionButton";
import AlertBanner from "../../components/common/AlertBanner";
import { useAccount } from "../../hooks/useAccount";
import { useAccountForm } from "../../hooks/useAccountForm";

const SignInScreen = ({ initialEmail, onEmailChange, onForgotPassword }) => {
  const { submitPassword } = useAccount();
  const passwordRef = useRef(null);
  const { form, errorMessage } = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: initialEmail, password: "" },
    activity: "Sign-in",
    onSubmit: (credentials) => {
      onEmailChange(credentials.email);
      return submitPassword(credentials);
    },
  });

  const openPasswordReset = () => {
    onEmailChange(form.getFieldValue("email"));
    onForgotPassword();
  };

  return (
    <AuthLayout title="Sign in">
      <SignInNotices />
      <AccountField
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <AccountField
        ref={passwordRef}
        form={form}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
      />
      {errorMessage && <AlertBanner isAnnounced message={errorMessage} />}
      <ButtonStack>
        <SubmitButton form={form} label="Sign in" />
        <ActionButton variant="text" label="Forgot password?" onPress={openPasswordReset} />
      </ButtonStack>
    </AuthLayout>
  );
};

export default SignInScreen;
