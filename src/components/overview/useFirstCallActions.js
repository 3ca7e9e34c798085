import { formatAddress } from "../../../domain/address";
import CallButton from "../links/CallButton";
import LinkButton from "../links/LinkButton";
import useLinkActions from "../links/useLinkActions";

/** Returns `DetailRow` props by intake field: directions to the address, and a call to the caller. */
const useFirstCallActions = (intake) => {
  const { openDirections } = useLinkActions();
  const { callerName, callerPhone, removalAddress } = intake ?? {};
  const address = formatAddress(removalAddress);
  const showRoute = () => openDirections(address);

  return {
    removalAddress: address && {
      onPress: showRoute,
      trailing: <LinkButton icon="directions" label="Directions" onPress={showRoute} />,
    },
    callerPhone: callerPhone && {
      trailing: <CallButton contact={{ name: callerName ?? "the caller", phone: callerPhone }} />,
    },
  };
};

export default useFirstCallActions;
