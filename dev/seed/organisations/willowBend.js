// This organisation has no cases, so that it shows the empty states.
export default {
  id: "willow-bend",
  name: "Willow Bend Chapel",
  country: "US",
  timeZone: "America/Los_Angeles",
  ancestryOptions: ["Chinese", "English", "German", "Irish", "Mexican"],
  locations: ["Transfer van", "Cooler", "Preparation room", "Chapel"],
  caseTypes: [
    { id: "burial", name: "Burial" },
    { id: "cremation", name: "Cremation" },
    { id: "pre-need", name: "Pre-need", isPreNeed: true },
  ],
};
