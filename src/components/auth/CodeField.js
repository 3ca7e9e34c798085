import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { normalizeTotpCode, TOTP_DIGIT_COUNT } from "../../../domain/twoFactor";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import BaseInput from "../common/BaseInput";
import FieldFrame from "../common/FieldFrame";
import InputBox from "../common/InputBox";

const LABEL = "6-digit code";
const DIGIT_INDEXES = Array.from({ length: TOTP_DIGIT_COUNT }, (_, index) => index);

/** Six boxes under one invisible input, so that paste and autofill deliver the whole code. */
const CodeField = ({ value, error, isDisabled, onChange, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map((index) => (
            <View key={index} style={styles.box}>
              <InputBox
                isFocused={isFocused && !isDisabled && index === value.length}
                isDisabled={isDisabled}
                hasError={Boolean(error)}
              >
                <AppText
                  variant="title"
                  isCentered
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  style={styles.digit}
                >
                  {value[index] ?? " "}
                </AppText>
              </InputBox>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted "081 804" before the space is removed. */}
        <BaseInput
          aria-label={LABEL}
          value={value}
          onChangeText={(text) => onChange(normalizeTotpCode(text).slice(0, TOTP_DIGIT_COUNT))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          readOnly={isDisabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          cursorColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, maxWidth: 60 },
  digit: { flex: 1, paddingVertical: 11 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: "transparent", opacity: 0.02 },
});

export default CodeField;
