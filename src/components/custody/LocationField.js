import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { toOptions } from "../../../domain/options";
import { spacing } from "../../constants/theme";
import ChoiceChip from "../common/ChoiceChip";
import FieldFrame from "../common/FieldFrame";
import PickerField from "../common/PickerField";
import TextField from "../common/TextField";

const OTHER = "Other…";

const LocationChips = ({ label, locations, value, error, onChange, onShowAll }) => (
  <FieldFrame label={label} error={error}>
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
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
      <ChoiceChip role="button" label="More" trailingIcon="chevron-down" onPress={onShowAll} />
    </View>
  </FieldFrame>
);

/** One tap picks one of `locations`. "More" shows the full list, with a typed "Other". */
const LocationField = ({ label, locations, value, error, onChange }) => {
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

  if (!isListShown && !isTyped) {
    return (
      <LocationChips
        label={label}
        locations={locations}
        value={value}
        error={error}
        onChange={onChange}
        onShowAll={() => setIsListShown(true)}
      />
    );
  }
  return (
    <View style={styles.list}>
      <PickerField
        label={label}
        options={toOptions([...locations, OTHER])}
        value={isTyped ? OTHER : value || null}
        error={isTyped ? undefined : error}
        onChange={pickOption}
      />
      {isTyped && (
        <TextField
          label="Other location"
          value={value}
          error={error}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={typeLocation}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  chips: { gap: spacing.sm },
  list: { gap: spacing.md },
});

export default LocationField;
