import Icon from "./Icon";

const ICONS = {
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
};

const SelectionMark = ({ type, isChecked }) =>
  isChecked ? (
    <Icon name={ICONS[type].checked} color="primary" />
  ) : (
    <Icon name={ICONS[type].unchecked} />
  );

export default SelectionMark;
