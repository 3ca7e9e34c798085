import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { toOptions } from "../../../domain/options";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import ChoiceChip from "../common/ChoiceChip";
import FieldFrame from "../common/FieldFrame";
import PickerField from "../common/PickerField";
import RadioChips from "../common/RadioChips";
import TextField from "../common/TextField";

const OTHER = "Other…";
const SHEET_PADDING = 20;

const LocationRow = ({ label, locations, value, error, onChange, onShowAll }) => (
  <FieldFrame error={error}>
    <View style={styles.labelRow}>
      <AppText
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <ActionButton
        variant="text"
        isCompact
        label="More"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        style={styles.more}
        onPress={onShowAll}
      />
    </View>
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {locations.map((location) => (
        <ChoiceChip
          key={location}
          role="radio"
          maxFontScale={MAX_COMPACT_FONT_SCALE}
          label={location}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </ScrollView>
  </FieldFrame>
);

/**
 * One tap picks one of `locations`, and "Other…" takes a typed one. A sheet has room for one row,
 * so with `isInSheet` the chips scroll and "More" opens the full list.
 */
const LocationField = ({ label, locations, value, error, isInSheet = false, onChange }) => {
  const [isListShown, setIsListShown] = useState(false);
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isTyped = isOtherChosen || (value !== "" && !locations.includes(value));

  const pickOption = (option) => {
    setIsOtherChosen(option === OTHER);
    onChange(option === OTHER ? "" : option);
  };

  const typeLocation = (text) => {
    setIsOtherChosen(true);
    onChange(text);
  };

  const showChips = () => {
    setIsListShown(false);
    setIsOtherChosen(false);
    onChange("");
  };

  // One control at a time, so that a sheet's footer still fits above the keyboard.
  if (isTyped) {
    return (
      <TextField
        label="Other location"
        value={value}
        error={error}
        autoFocus={isOtherChosen}
        autoCapitalize="words"
        returnKeyType="done"
        trailingAction={{ icon: "close", label: "Choose a listed location", onPress: showChips }}
        onChangeText={typeLocation}
      />
    );
  }
  const options = toOptions([...locations, OTHER]);
  if (!isInSheet) {
    return (
      <RadioChips
        label={label}
        options={options}
        value={value}
        error={error}
        onChange={pickOption}
      />
    );
  }
  if (isListShown) {
    return (
      <PickerField
        label={label}
        options={options}
        value={value || null}
        error={error}
        onChange={pickOption}
      />
    );
  }
  return (
    <LocationRow
      label={label}
      locations={locations}
      value={value}
      error={error}
      onChange={onChange}
      onShowAll={() => setIsListShown(true)}
    />
  );
};

const styles = StyleSheet.create({
  labelRow: { flexDirection: "row", alignItems: "center", marginVertical: -spacing.sm },
  label: { flex: 1 },
  more: { marginRight: -spacing.md },
  // The chips scroll to the edges of the sheet.
  scroll: { marginHorizontal: -SHEET_PADDING },
  chips: { gap: spacing.sm, paddingHorizontal: SHEET_PADDING },
});

export default LocationField;
