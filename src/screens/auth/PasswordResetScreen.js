import { useState } from "react";

import { passwordResetSchema } from "../../../domain/credentials";
import AccountField from "../../components/auth/AccountField";
import AuthLayout from "../../components/auth/AuthLayout";
import ButtonStack from "../../components/auth/ButtonStack";
import SubmitButton from "../../components/auth/SubmitButton";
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
        <ButtonStack>
          <ActionButton label="Back to sign in" onPress={onBack} />
        </ButtonStack>
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title="Reset password" message="We will email you a link to choose a new one.">
      <AccountField
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => form.handleSubmit()}
      />
      {errorMessage && <AlertBanner isAnnounced message={errorMessage} />}
      <ButtonStack>
        <SubmitButton form={form} label="Send link" />
        <ActionButton variant="text" label="Back to sign in" onPress={onBack} />
      </ButtonStack>
    </AuthLayout>
  );
};

export default PasswordResetScreen;
