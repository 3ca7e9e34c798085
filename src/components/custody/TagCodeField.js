import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { formatTagCode } from "../../../domain/custody/tags";
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import { useCodeGenerator } from "../../hooks/useCodeGenerator";
import AppText from "../common/AppText";
import ButtonRow from "../common/ButtonRow";
import FieldFrame from "../common/FieldFrame";
import IconAction from "../common/IconAction";

const SYMBOL_SIZE = 56;
// A longer code makes a symbol too dense for this size.
const MAX_SYMBOL_CODE_LENGTH = 64;

/** Takes a code from `onScan`, or generates one. Without `onScan` the code is fixed. */
const TagCodeField = ({ label, value, error, onChange, onScan }) => {
  const generateCode = useCodeGenerator();

  if (!value) {
    return (
      <FieldFrame
        label={label}
        error={error}
        hint="Without a printed tag, generate a code to write on a blank one."
      >
        <ButtonRow
          isCompact
          actions={[
            { label: "Scan tag", icon: "barcode-scan", onPress: onScan },
            {
              label: "Generate a code",
              icon: "draw",
              onPress: async () => onChange(await generateCode()),
            },
          ]}
        />
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} error={error} hint={onScan && "The tag must show exactly this code."}>
      <View style={styles.row}>
        {value.length <= MAX_SYMBOL_CODE_LENGTH && (
          <View aria-hidden style={styles.symbol}>
            <QRCode value={value} size={SYMBOL_SIZE} quietZone={spacing.xs} />
          </View>
        )}
        <AppText
          selectable
          variant="title"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.code}
        >
          {formatTagCode(value)}
        </AppText>
        {onScan && (
          <IconAction
            icon="close"
            label="Use another tag"
            onPress={() => onChange("")}
            style={styles.clear}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  symbol: { borderRadius: radius.input / 2, overflow: "hidden" },
  clear: { marginHorizontal: -spacing.sm },
  code: { flex: 1, letterSpacing: 1 },
});

export default TagCodeField;
