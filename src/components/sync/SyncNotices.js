const SyncNotices = () => null;

export default SyncNotices;
