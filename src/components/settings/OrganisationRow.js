import { useState } from "react";

import { useAccount } from "../../hooks/useAccount";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useOrganisations } from "../../hooks/useOrganisations";
import MenuRow from "../common/MenuRow";
import OptionSheet from "../common/OptionSheet";
import { getCountryName } from "./getCountryName";

const OrganisationRow = () => {
  const organisation = useOrganisation();
  const organisations = useOrganisations(useCurrentUser()) ?? [];
  const { selectOrganisation } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canSwitch = organisations.length > 1;

  return (
    <>
      <MenuRow
        icon="office-building-outline"
        label={organisation.name}
        description={canSwitch ? "Switch organisation" : getCountryName(organisation.country)}
        onPress={canSwitch ? () => setIsSheetOpen(true) : undefined}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Switch organisation"
        options={organisations.map(({ id, name, country }) => ({
          value: id,
          label: name,
          description: getCountryName(country),
        }))}
        value={organisation.id}
        onChange={selectOrganisation}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default OrganisationRow;
