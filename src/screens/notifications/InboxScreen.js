const InboxScreen = () => null;

export default InboxScreen;
