import { useState } from "react";

import ScanStep from "./ScanStep";

/** Scans a code into `form`. After `startScan`, the screen shows `scanStep` instead of the form. */
const useCodeScan = (form, hint) => {
  const [isScanning, setIsScanning] = useState(false);
  const stopScan = () => setIsScanning(false);

  const acceptCode = (code) => {
    form.setValue("code", code);
    stopScan();
  };

  return {
    scanStep: isScanning ? <ScanStep hint={hint} onCode={acceptCode} onClose={stopScan} /> : null,
    startScan: () => setIsScanning(true),
  };
};

export default useCodeScan;
