import { useNavigation } from "@react-navigation/native";

import { joinDetails } from "../../../domain/joinDetails";
import { intakeRecord } from "../../../domain/intake";
import { useRecordContext } from "../../hooks/useRecordContext";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import useFirstCallActions from "./useFirstCallActions";

/** What the removal team needs. Renders nothing when the first call recorded none of it. */
const FirstCallCard = ({ caseId, intake }) => {
  const navigation = useNavigation();
  const context = useRecordContext();
  const actions = useFirstCallActions(intake);

  const getRowProps = (name) => {
    const { icon, label } = intakeRecord.getField(name);
    return { name, icon, label, value: intakeRecord.formatValue(name, intake[name], context) };
  };
  const rows = [
    { ...getRowProps("removalAddress"), ...actions.removalAddress },
    getRowProps("accessNotes"),
    {
      ...getRowProps("releaseStatus"),
      iconColor: intake.releaseStatus === "pending" ? "warning" : "primary",
    },
    {
      ...getRowProps("callerName"),
      label: joinDetails(["Caller", intake.callerRelationship]),
      value: intake.callerName ?? intake.callerPhone,
      ...actions.callerPhone,
    },
  ].filter(({ value }) => value);
  if (rows.length === 0) return null;

  const editAction = {
    label: "Edit",
    "aria-label": "Edit first call",
    onPress: () => navigation.navigate("EditCaseRecord", { caseId, collection: "intake" }),
  };
  return (
    <Card title="First call" action={editAction} hasRows>
      {rows.map(({ name, ...rowProps }) => (
        <DetailRow key={name} {...rowProps} />
      ))}
    </Card>
  );
};

export default FirstCallCard;
