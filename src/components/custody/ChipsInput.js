import RadioChips from "../common/RadioChips";

/** A record form's input for a select field, with every option in view. */
const ChipsInput = ({ form, field, ...inputProps }) => (
  <RadioChips {...inputProps} options={field.getOptions(form.context)} />
);

export default ChipsInput;
