import { useEffect } from "react";
import CameraBackdrop from "./CameraBackdrop";

export const createFakeCamera = () => {
  let permission = "granted";
  let requestResult = "granted";
  let mountedProps = null;

  const Scanner = (props) => {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return <CameraBackdrop isTorchOn={props.isTorchOn} style={props.style} />;
  };

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      // The system shows no prompt once the permission is granted or blocked.
      if (permission === "undetermined" || permission === "denied") permission = requestResult;
      return permission;
    },
    Scanner,

    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    /** Sets the user's answer to the following permission prompts. */
    setRequestResult: (nextRequestResult) => {
      requestResult = nextRequestResult;
    },
    /** Simulates one camera frame. As on a phone, nothing is read without a mounted Scanner. */
    emitRead: (data, type = "qr") => mountedProps?.onRead({ data, type }),
    emitError: (error) => mountedProps?.onError(error),
    isScannerMounted: () => mountedProps !== null,
    isTorchOn: () => Boolean(mountedProps?.isTorchOn),
  };
};
