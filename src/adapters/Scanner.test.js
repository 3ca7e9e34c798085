import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import Scanner from "./Scanner";

const renderCameraProps = (scannerProps) => {
  render(<Scanner {...scannerProps} />);
  return screen.UNSAFE_getByType(CameraView).props;
};

test("reports the text and type of a read", () => {
  const onRead = jest.fn();

  renderCameraProps({ onRead }).onBarcodeScanned({ data: "FH-1", type: "code128", bounds: {} });

  expect(onRead).toHaveBeenCalledWith({ data: "FH-1", type: "code128" });
});

test("prefers Android's encoded text to its display text", () => {
  const onRead = jest.fn();

  renderCameraProps({ onRead }).onBarcodeScanned({ data: "0134", raw: "tel:0134", type: "qr" });

  expect(onRead).toHaveBeenCalledWith({ data: "tel:0134", type: "qr" });
});

test("reports a camera that cannot start", () => {
  const onError = jest.fn();

  renderCameraProps({ onError }).onMountError({ message: "Camera is in use" });

  expect(onError).toHaveBeenCalledWith(new Error("Camera is in use"));
});

test("switches the torch on", () => {
  expect(renderCameraProps({ isTorchOn: true }).enableTorch).toBe(true);
});
