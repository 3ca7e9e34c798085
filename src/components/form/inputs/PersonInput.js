import { useState } from "react";
import { Keyboard } from "react-native";

import OptionSheet from "../../common/OptionSheet";
import PlainInput from "./PlainInput";

const PersonInput = (props) => {
  const { form, field, label, people = [], onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const choosePerson = (index) => {
    const person = people[index];
    onChange(person.name);
    for (const [property, name] of Object.entries(field.fillsFromPerson ?? {})) {
      form.setValue(name, person[property]);
    }
  };

  const chooseAction = {
    icon: "account-search-outline",
    label: `Choose ${label} from the family`,
    onPress: openSheet,
  };

  return (
    <>
      <PlainInput {...props} trailingAction={people.length > 0 && chooseAction} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={people.map(({ name, relationship }, index) => ({
          value: index,
          label: name,
          description: relationship ?? undefined,
        }))}
        onChange={choosePerson}
      />
    </>
  );
};

export default PersonInput;
