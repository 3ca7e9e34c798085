import { useState } from "react";
import { useTheme } from "react-native-paper";
import { Picker } from "@react-native-picker/picker";
import ActionButton from "./ActionButton";
import BottomSheet from "./BottomSheet";
import SelectField from "./SelectField";

const WheelSheet = ({ label, options, value, onChange, onClose }) => {
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState(value ?? options[0]?.value);

  const handleDone = () => {
    onClose();
    onChange(wheelValue);
  };

  return (
    <BottomSheet
      isOpen
      title={label}
      onClose={onClose}
      footer={<ActionButton label="Done" isDisabled={options.length === 0} onPress={handleDone} />}
    >
      <Picker
        accessibilityLabel={label}
        selectedValue={wheelValue}
        onValueChange={setWheelValue}
        itemStyle={{ color: colors.text }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </BottomSheet>
  );
};

const WheelPickerField = ({ label, options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <WheelSheet
          label={label}
          options={options}
          value={selectedOption?.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default WheelPickerField;
