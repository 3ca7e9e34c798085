import { TouchableRipple } from "react-native-paper";

/** A pressable area with the platform's pressed feedback, clipped to its border radius. */
const Touchable = ({ role = "button", isDisabled = false, children, ...rippleProps }) => (
  <TouchableRipple borderless role={role} disabled={isDisabled} {...rippleProps}>
    <>{children}</>
  </TouchableRipple>
);

export default Touchable;
