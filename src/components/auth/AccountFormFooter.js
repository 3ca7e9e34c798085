import { useSelector } from "@tanstack/react-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";

/** The end of a `useAccountForm` form: the server's refusal, Submit, and `secondaryAction`. */
const AccountFormFooter = ({ form, errorMessage, submitLabel, secondaryAction }) => {
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  return (
    <>
      {errorMessage && <AlertBanner isAnnounced message={errorMessage} />}
      <View style={styles.buttons}>
        <ActionButton
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={() => form.handleSubmit()}
        />
        <ActionButton variant="text" {...secondaryAction} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({ buttons: { gap: spacing.xs, paddingTop: spacing.xs } });

export default AccountFormFooter;
