import { useState } from "react";

import { passwordResetSchema } from "../../../domain/credentials";
import AccountFormFooter from "../../components/auth/AccountFormFooter";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import ActionButton from "../../components/common/ActionButton";
import AlertBanner from "../../components/common/AlertBanner";
import useBackButton from "../../components/common/useBackButton";
import { useAccount } from "../../hooks/useAccount";
import { useAccountForm } from "../../hooks/useAccountForm";

const PasswordResetScreen = ({ initialEmail, onBack }) => {
  const { requestPasswordReset } = useAccount();
  const [recipient, setRecipient] = useState(null);
  const { form, errorMessage } = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { email: initialEmail },
    activity: "Resetting a password",
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      setRecipient(email);
    },
  });
  useBackButton(onBack);

  if (recipient) {
    return (
      <AuthLayout title="Check your email">
        <AlertBanner
          tone="success"
          icon="email-check-outline"
          isAnnounced
          message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        />

        <ActionButton label="Back to sign in" onPress={onBack} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title="Reset password" message="We will email you a link to choose a new one.">
      <EmailField form={form} returnKeyType="send" onSubmitEditing={() => form.handleSubmit()} />
      <AccountFormFooter
        form={form}
        errorMessage={errorMessage}
        submitLabel="Send link"
        secondaryAction={{ label: "Back to sign in", onPress: onBack }}
      />
    </AuthLayout>
  );
};

export default PasswordResetScreen;
