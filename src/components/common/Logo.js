import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { G, Path } from "react-native-svg";

const STEM_PATH = "M50 88A35 35 0 0 1 23.2 30.5";
const LEAF_PATH = "M0 0C-5.5-5-5.5-13 0-20C5.5-13 5.5-5 0 0Z";
const LEAF_TRANSFORMS = [
  "translate(36.88 85.45) rotate(258) scale(0.86)",
  "translate(36.88 85.45) rotate(338) scale(0.74)",
  "translate(23.18 75.49) rotate(286) scale(0.83)",
  "translate(23.18 75.49) rotate(366) scale(0.71)",
  "translate(15.76 60.27) rotate(314) scale(0.8)",
  "translate(15.76 60.27) rotate(394) scale(0.67)",
  "translate(16.35 43.35) rotate(342) scale(0.77)",
  "translate(16.35 43.35) rotate(422) scale(0.65)",
  "translate(23.2 30.5) rotate(38) scale(0.85)",
];

const Branch = ({ fill, transform }) => (
  <G transform={transform}>
    <Path d={STEM_PATH} fill="none" stroke={fill} strokeWidth={2} strokeLinecap="round" />
    {LEAF_TRANSFORMS.map((leafTransform) => (
      <Path key={leafTransform} d={LEAF_PATH} fill={fill} transform={leafTransform} />
    ))}
  </G>
);

const Logo = ({ size = 96, color = "onHeader" }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Branch fill={colors[color]} />
        <Branch fill={colors[color]} transform="translate(100 0) scale(-1 1)" />
      </Svg>
    </View>
  );
};

export default Logo;
