import LinkButton from "./LinkButton";
import useLinkActions from "./useLinkActions";

const CallButton = ({ contact: { name, phone } }) => {
  const { startCall } = useLinkActions();
  return <LinkButton icon="phone" label={`Call ${name}`} onPress={() => startCall(phone)} />;
};

export default CallButton;
