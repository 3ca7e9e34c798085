import { Linking, Platform } from "react-native";

const createDirectionsUrl = (address) => {
  const query = encodeURIComponent(address);
  return Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
};

/** Each call rejects when no installed app handles the URL, such as `tel:` on a tablet. */
export const createLinks = () => ({
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openDirections: (address) => Linking.openURL(createDirectionsUrl(address)),
});
