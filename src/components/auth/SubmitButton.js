import ActionButton from "../common/ActionButton";

const SubmitButton = ({ form, label }) => (
  <form.Subscribe selector={(state) => state.isSubmitting}>
    {(isSubmitting) => (
      <ActionButton label={label} isLoading={isSubmitting} onPress={() => form.handleSubmit()} />
    )}
  </form.Subscribe>
);

export default SubmitButton;
