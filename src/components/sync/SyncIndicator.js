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
    <View style={[styles.frame, isBlocked && { backgroundColor: colors.errorContainer }]}>
      <IconAction
        variant="header"
        icon={icon}
        color={isBlocked ? "error" : undefined}
        label={`Sync: ${title}`}
        onPress={() => navigation.navigate("Sync")}
      />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { borderRadius: radius.full } });

export default SyncIndicator;
