import { Camera } from "expo-camera";
import Scanner from "./Scanner";

const getPermissionState = ({ status, canAskAgain }) =>
  status === "denied" && !canAskAgain ? "blocked" : status;

export const createCamera = () => ({
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
  Scanner,
});
