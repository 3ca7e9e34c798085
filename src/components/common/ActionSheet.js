import BottomSheet from "./BottomSheet";
import MenuRow from "./MenuRow";

const ActionSheet = ({ actions, onClose, ...sheetProps }) => (
  <BottomSheet hasRows onClose={onClose} {...sheetProps}>
    {actions.map(({ onPress, ...rowProps }) => (
      <MenuRow
        key={rowProps.label}
        hasChevron={false}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...rowProps}
      />
    ))}
  </BottomSheet>
);

export default ActionSheet;
