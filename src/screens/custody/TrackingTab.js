const TrackingTab = () => null;

export default TrackingTab;
