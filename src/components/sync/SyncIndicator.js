import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius } from "../../constants/theme";
import { useSyncSummary } from "../../hooks/useSyncSummary";
import IconAction from "../common/IconAction";

const SyncIndicator = () => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { icon, title, blockedCount } = useSyncSummary();
  const isBlocked = blockedCount > 0;
  return (
    <View>
      {isBlocked && <View style={[styles.highlight, { backgroundColor: colors.errorContainer }]} />}
      <IconAction
        variant="header"
        icon={icon}
        iconSize={isBlocked ? 20 : 24}
        color={isBlocked ? "error" : undefined}
        label={`Sync: ${title}`}
        onPress={() => navigation.navigate("Sync")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  highlight: { position: "absolute", inset: 5, borderRadius: radius.full },
});

export default SyncIndicator;
