import { useRef } from "react";

import { signInSchema } from "../../../domain/credentials";
import AccountField from "../../components/auth/AccountField";
import AccountFormFooter from "../../components/auth/AccountFormFooter";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import SignInNotices from "../../components/auth/SignInNotices";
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
      <EmailField
        form={form}
        returnKeyType="next"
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
      <AccountFormFooter
        form={form}
        errorMessage={errorMessage}
        submitLabel="Sign in"
        secondaryAction={{ label: "Forgot password?", onPress: openPasswordReset }}
      />
    </AuthLayout>
  );
};

export default SignInScreen;
