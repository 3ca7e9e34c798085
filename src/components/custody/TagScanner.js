import { useState } from "react";

import { useCameraPermission } from "../../hooks/useCameraPermission";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";
import CameraPage from "./CameraPage";
import CameraUnavailable from "./CameraUnavailable";

/**
 * A whole screen that obtains a canonical tag code, from the camera or typed. `hasCode` suspends
 * camera reads while a result is shown. `children` go at the bottom.
 */
const TagScanner = (props) => {
  const { title, onClose, onTypedCode, children } = props;
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isPermitted = permission === "granted";

  if (permission === null || (isPermitted && !hasCameraFailed)) {
    return (
      <CameraPage {...props} isPermitted={isPermitted} onError={() => setHasCameraFailed(true)} />
    );
  }
  return (
    <>
      <HeaderBar title={title} onClose={onClose} />
      <ConnectionStrip />
      <CameraUnavailable
        permission={permission}
        onRequestPermission={requestPermission}
        onRetry={() => setHasCameraFailed(false)}
        onCode={onTypedCode}
      >
        {children}
      </CameraUnavailable>
    </>
  );
};

export default TagScanner;
