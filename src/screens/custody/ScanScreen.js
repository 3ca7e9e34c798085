import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import Toast from "react-native-toast-message";

import { createRepeatFilter } from "../../../domain/custody/readFilter";
import ActionButton from "../../components/common/ActionButton";
import TagConflictBanners from "../../components/custody/TagConflictBanners";
import TagScanner from "../../components/custody/TagScanner";
import TagSheet from "../../components/custody/TagSheet";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";

const ScanScreen = ({ navigation }) => {
  const { clock, haptics } = useAdapters();
  const isFocused = useIsFocused();
  const [code, setCode] = useState(null);
  const [repeatFilter] = useState(() => createRepeatFilter(clock.getMonotonicTime));

  // The previous confirmation names another person.
  const showTag = (tagCode) => {
    Toast.hide();
    setCode(tagCode);
  };

  const handleCameraCode = async (scannedCode) => {
    if (!repeatFilter.acceptCode(scannedCode)) return;
    showTag(scannedCode);
    await haptics.notifySuccess();
  };

  const openAssignment = () => {
    repeatFilter.resetCode(code);
    setCode(null);
    navigation.navigate("AssignTag", { code });
  };

  return (
    <>
      <TagScanner
        title="Scan"
        hint="Hold a tag inside the frame"
        hasCode={code !== null}
        onCameraCode={handleCameraCode}
        onTypedCode={showTag}
      >
        <TagConflictBanners />
        {code === null && (
          <ActionButton
            variant="tonal"
            icon="account-group-outline"
            label="In our care"
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            onPress={() => navigation.navigate("InOurCare")}
          />
        )}
      </TagScanner>
      {code !== null && isFocused && (
        <TagSheet key={code} code={code} onAssign={openAssignment} onClose={() => setCode(null)} />
      )}
    </>
  );
};

export default ScanScreen;
