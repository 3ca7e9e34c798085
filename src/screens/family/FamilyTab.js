import { useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import KeyboardSpacer from "../../components/composer/KeyboardSpacer";
import MessageThread from "../../components/family/MessageThread";
import PrimaryContactCard from "../../components/family/PrimaryContactCard";
import ReplyComposer from "../../components/family/ReplyComposer";
import { useIsCaseEditable } from "../../hooks/useIsCaseEditable";

const FamilyTab = ({ route }) => {
  const { caseId } = route.params;
  const threadRef = useRef(null);
  const isEditable = useIsCaseEditable(caseId);
  const { bottom } = useSafeAreaInsets();
  // With the keyboard open, a small phone has no room for both the contact and the thread.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollToNewest = () => threadRef.current?.scrollToOffset({ offset: 0 });

  return (
    <>
      {!isKeyboardVisible && <PrimaryContactCard caseId={caseId} isEditable={isEditable} />}
      <CaseDetailLoader caseId={caseId} collection="messages">
        <MessageThread ref={threadRef} caseId={caseId} isEditable={isEditable} />
      </CaseDetailLoader>
      <KeyboardSpacer />
      {isEditable ? (
        <ReplyComposer caseId={caseId} onQueued={scrollToNewest} />
      ) : (
        <View style={{ height: bottom }} />
      )}
    </>
  );
};

export default FamilyTab;
