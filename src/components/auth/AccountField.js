import TextField from "../common/TextField";

const AccountField = ({ form, name, ...fieldProps }) => (
  <form.Field name={name}>
    {(field) => (
      <TextField
        value={field.state.value}
        error={field.state.meta.errors[0]?.message}
        onChangeText={field.handleChange}
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
      />
    )}
  </form.Field>
);

export default AccountField;
