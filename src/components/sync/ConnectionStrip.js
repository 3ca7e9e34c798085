import { useIsOnline } from "../../hooks/useConnection";
import OfflineStrip from "../common/OfflineStrip";

/** Goes directly under a screen's header. */
const ConnectionStrip = () => (useIsOnline() ? null : <OfflineStrip />);

export default ConnectionStrip;
