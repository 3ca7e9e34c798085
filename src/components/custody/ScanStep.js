import useBackButton from "../common/useBackButton";
import TagScanner from "./TagScanner";

/** Takes a screen's place until it has one code. Android's back button calls `onClose`. */
const ScanStep = ({ title = "Scan tag", hint, onCode, onClose }) => {
  useBackButton(onClose);
  return (
    <TagScanner
      title={title}
      hint={hint}
      onClose={onClose}
      onCameraCode={onCode}
      onTypedCode={onCode}
    />
  );
};

export default ScanStep;
