import { CameraView } from "expo-camera";

const SCANNER_SETTINGS = {
  barcodeTypes: [
    "aztec",
    "codabar",
    "code39",
    "code93",
    "code128",
    "datamatrix",
    "ean8",
    "ean13",
    "itf14",
    "pdf417",
    "qr",
    "upc_a",
    "upc_e",
  ],
};

const Scanner = ({ isTorchOn, onRead, onError, style }) => (
  <CameraView
    style={style}
    facing="back"
    enableTorch={isTorchOn}
    barcodeScannerSettings={SCANNER_SETTINGS}
    // On Android `data` is a display text that can omit part of a structured code, and `raw` is
    // the encoded text. On iOS `data` is the encoded text and there is no `raw`.
    onBarcodeScanned={({ data, raw, type }) => onRead({ data: raw ?? data, type })}
    onMountError={({ message }) => onError(new Error(message))}
  />
);

export default Scanner;
