import AccountField from "./AccountField";

const EmailField = (props) => (
  <AccountField name="email" label="Email" inputMode="email" autoComplete="username" {...props} />
);

export default EmailField;
