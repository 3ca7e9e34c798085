import AppText from "../common/AppText";

const getNewText = ({ hasValues, to }) => (hasValues ? (to ?? "Cleared") : "Changed");

/** `change` is from `describeAuditEvent`. */
const FieldChange = ({ change }) => (
  <AppText variant="label" weight="regular" color="textSecondary">
    {change.label}:{" "}
    <AppText variant="label" weight="medium">
      {getNewText(change)}
    </AppText>
    {change.from && ` (was ${change.from})`}
  </AppText>
);

export default FieldChange;
