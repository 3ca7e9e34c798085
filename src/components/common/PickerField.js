import { Platform } from "react-native";
import DialogPickerField from "./DialogPickerField";
import WheelPickerField from "./WheelPickerField";

// The native picker is an inline wheel on iOS, which needs a sheet; on Android it opens a dialog.
const PickerField = Platform.OS === "ios" ? WheelPickerField : DialogPickerField;

export default PickerField;
