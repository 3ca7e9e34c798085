import ActionButton from "./ActionButton";
import BottomSheet from "./BottomSheet";

/** Stays open after `onConfirm`, so that its owner can show progress or an error. */
const ConfirmSheet = ({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
  ...sheetProps
}) => (
  <BottomSheet
    onClose={onClose}
    footer={
      <>
        <ActionButton
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <ActionButton variant="text" label={cancelLabel} onPress={() => onClose()} />
      </>
    }
    {...sheetProps}
  />
);

export default ConfirmSheet;
