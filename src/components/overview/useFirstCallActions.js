import { formatAddress } from "../../../domain/address";
import { getCallUrl } from "../../../domain/phone";
import { useAdapters } from "../../hooks/useAdapters";
import IconAction from "../common/IconAction";
import { showToast } from "../common/showToast";

const reportFailure = (title, message) => () => showToast({ tone: "error", title, message });

/** Returns `DetailRow` props by intake field: directions to the address, and a call to the caller. */
export const useFirstCallActions = (intake) => {
  const { links } = useAdapters();
  const { callerName, callerPhone, removalAddress } = intake ?? {};
  const address = formatAddress(removalAddress);

  const openDirections = () =>
    links.openDirections(address).catch(reportFailure("Directions could not be opened", address));
  const startCall = () =>
    links
      .openUrl(getCallUrl(callerPhone))
      .catch(reportFailure("The call could not be started", callerPhone));

  return {
    removalAddress: address && {
      onPress: openDirections,
      trailing: (
        <IconAction variant="tonal" icon="directions" label="Directions" onPress={openDirections} />
      ),
    },
    callerPhone: callerPhone && {
      trailing: (
        <IconAction
          variant="tonal"
          icon="phone"
          label={`Call ${callerName ?? "the caller"}`}
          onPress={startCall}
        />
      ),
    },
  };
};
