import { useState } from "react";
import { StyleSheet, View } from "react-native";

import CaseList from "../../components/cases/CaseList";
import CaseListHeader from "../../components/cases/CaseListHeader";
import FloatingAction from "../../components/common/FloatingAction";
import RefreshBar from "../../components/common/RefreshBar";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useCaseListView } from "../../hooks/useCaseListView";
import { useIsFeedLive, useIsOnline } from "../../hooks/useConnection";

const CaseListScreen = ({ navigation }) => {
  const [searchText, setSearchText] = useState("");
  const { view, updateView } = useCaseListView();
  const isOnline = useIsOnline();
  const isLive = useIsFeedLive("cases");

  return (
    <View style={styles.screen}>
      <CaseListHeader searchText={searchText} onSearchTextChange={setSearchText} />
      <ConnectionStrip />
      <RefreshBar isVisible={isOnline && !isLive} />
      {view && <CaseList view={view} onViewChange={updateView} searchText={searchText} />}
      <FloatingAction label="New case" onPress={() => navigation.navigate("NewCase")} />
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });

export default CaseListScreen;
