import { useSelector } from "@tanstack/react-form";
import { useState } from "react";
import { Keyboard } from "react-native";

import { formatAddress } from "../../../../domain/address";
import ActionButton from "../../common/ActionButton";
import OptionSheet from "../../common/OptionSheet";

const getSuggestions = (form, field, addresses) => {
  const recordAddresses = form.record
    .getFields(form.context)
    .filter(({ input, name }) => input === "address" && name !== field.name)
    .map(({ label, name }) => ({ label, address: form.getValue(name) }));
  return [...recordAddresses, ...addresses].filter(({ address }) => formatAddress(address));
};

/** Copies another address of the record, or one of `addresses`, into `field`. */
const SameAsAction = ({ form, field, addresses = [], style }) => {
  const [suggestions, setSuggestions] = useState(null);
  const hasSuggestions = useSelector(
    form.formApi.store,
    () => getSuggestions(form, field, addresses).length > 0,
  );

  const openSheet = () => {
    Keyboard.dismiss();
    setSuggestions(getSuggestions(form, field, addresses));
  };

  if (!hasSuggestions) return null;
  return (
    <>
      <ActionButton
        variant="text"
        isCompact
        label="Same as…"
        aria-label={`${field.label}: same as…`}
        onPress={openSheet}
        style={style}
      />
      {suggestions && (
        <OptionSheet
          isOpen
          onClose={() => setSuggestions(null)}
          title="Same as"
          options={suggestions.map(({ label, address }, index) => ({
            value: index,
            label,
            description: formatAddress(address),
          }))}
          onChange={(index) => form.setValue(field.name, suggestions[index].address)}
        />
      )}
    </>
  );
};

export default SameAsAction;
