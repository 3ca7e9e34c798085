import IconAction from "../common/IconAction";
import useContactLinks from "./useContactLinks";

const CallButton = ({ contact }) => {
  const { callContact } = useContactLinks();
  return (
    <IconAction
      variant="tonal"
      icon="phone"
      iconSize={20}
      label={`Call ${contact.name}`}
      onPress={() => callContact(contact)}
    />
  );
};

export default CallButton;
