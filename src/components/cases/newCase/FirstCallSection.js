import { useState } from "react";

import { INTAKE_FIELD_NAMES } from "../../../../domain/newCaseForm";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import RowText from "../../common/RowText";
import RecordFields from "../../form/RecordFields";

const FirstCallSection = ({ form }) => {
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  // A restored draft may hold first call entries, which must not be saved unseen.
  const isExpanded = isExpandedByUser ?? form.isDraftRestored;
  return (
    <>
      <Card hasRows>
        <ListRow aria-expanded={isExpanded} onPress={() => setIsExpandedByUser(!isExpanded)}>
          <Icon name="phone-in-talk-outline" color="primary" />
          <RowText
            label="First call and care alerts"
            description="Optional. You can also add these later."
          />
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} />
        </ListRow>
      </Card>
      {isExpanded && <RecordFields form={form} fieldNames={INTAKE_FIELD_NAMES} />}
    </>
  );
};

export default FirstCallSection;
