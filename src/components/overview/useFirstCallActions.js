import { formatAddress } from "../../../domain/address";
import { useAdapters } from "../../hooks/useAdapters";
import IconAction from "../common/IconAction";
import { showToast } from "../common/showToast";
import CallButton from "../family/CallButton";

/** Returns `DetailRow` props by intake field: directions to the address, and a call to the caller. */
export const useFirstCallActions = (intake) => {
  const { links } = useAdapters();
  const { callerName, callerPhone, removalAddress } = intake ?? {};
  const address = formatAddress(removalAddress);

  const openDirections = () =>
    links
      .openDirections(address)
      .catch(() =>
        showToast({ tone: "error", title: "This device has no maps app", message: address }),
      );

  return {
    removalAddress: address && {
      onPress: openDirections,
      trailing: (
        <IconAction variant="tonal" icon="directions" label="Directions" onPress={openDirections} />
      ),
    },
    callerPhone: callerPhone && {
      trailing: <CallButton contact={{ name: callerName ?? "the caller", phone: callerPhone }} />,
    },
  };
};
