const SyncIndicator = () => null;

export default SyncIndicator;
