import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

const CameraBackdrop = ({ isTorchOn, style }) => (
  <View style={style}>
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="cameraLight" cx="50%" cy="40%" r="75%">
          <Stop offset="0" stopColor={isTorchOn ? "#7A838C" : "#3A444F"} />
          <Stop offset="1" stopColor="#0B0F14" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraLight)" />
    </Svg>
  </View>
);

export default CameraBackdrop;
