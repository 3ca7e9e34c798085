import { useState } from "react";

import DetailRow from "../common/DetailRow";
import IconAction from "../common/IconAction";

const SensitiveRow = ({ icon, label, maskedText, revealedText }) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleRevealed = () => setIsRevealed(!isRevealed);

  return (
    <DetailRow
      icon={icon}
      label={label}
      value={isRevealed ? revealedText : maskedText}
      onPress={toggleRevealed}
      trailing={
        <IconAction
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={`${isRevealed ? "Hide" : "Show"} ${label}`}
          onPress={toggleRevealed}
        />
      }
    />
  );
};

export default SensitiveRow;
