import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { toOptions } from "../../../domain/options";
import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import ChoiceChip from "../common/ChoiceChip";
import FieldFrame from "../common/FieldFrame";
import PickerField from "../common/PickerField";
import TextField from "../common/TextField";

const OTHER = "Other…";

const LocationChips = ({ label, locations, value, error, edgeInset, onChange, onShowAll }) => (
  <FieldFrame error={error}>
    <View style={styles.labelRow}>
      <AppText variant="caption" weight="medium" style={styles.label}>
        {label}
      </AppText>
      <ActionButton variant="text" isCompact label="More" style={styles.more} onPress={onShowAll} />
    </View>
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -edgeInset }}
      contentContainerStyle={[styles.chips, { paddingHorizontal: edgeInset }]}
    >
      {locations.map((location) => (
        <ChoiceChip
          key={location}
          role="radio"
          label={location}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </ScrollView>
  </FieldFrame>
);

/**
 * One tap picks one of `locations`. "More" shows the full list, with a typed "Other". `edgeInset` is
 * the container's padding, which the row of chips scrolls across.
 */
const LocationField = ({ label, locations, value, error, edgeInset = spacing.lg, onChange }) => {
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
        autoCapitalize="words"
        returnKeyType="done"
        trailingAction={{ icon: "close", label: "Choose a listed location", onPress: showChips }}
        onChangeText={typeLocation}
      />
    );
  }
  if (isListShown) {
    return (
      <PickerField
        label={label}
        options={toOptions([...locations, OTHER])}
        value={value || null}
        error={error}
        onChange={pickOption}
      />
    );
  }
  return (
    <LocationChips
      label={label}
      locations={locations}
      value={value}
      error={error}
      edgeInset={edgeInset}
      onChange={onChange}
      onShowAll={() => setIsListShown(true)}
    />
  );
};

const styles = StyleSheet.create({
  labelRow: { flexDirection: "row", alignItems: "center", marginVertical: -spacing.sm },
  label: { flex: 1 },
  more: { marginRight: -spacing.md },
  chips: { gap: spacing.sm },
});

export default LocationField;
