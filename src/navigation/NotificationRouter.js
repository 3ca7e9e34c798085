const NotificationRouter = ({ children }) => children({});

export default NotificationRouter;
