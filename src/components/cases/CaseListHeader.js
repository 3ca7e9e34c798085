import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useOrganisation } from "../../hooks/useOrganisation";
import Avatar from "../common/Avatar";
import HeaderBar from "../common/HeaderBar";
import SearchBar from "../common/SearchBar";
import SyncIndicator from "../sync/SyncIndicator";
import { useIsNarrow } from "./useIsNarrow";

// First calls come at night, and "Good night" is a farewell.
const getGreeting = (time) => {
  const hour = new Date(time).getHours();
  if (hour < 4 || hour >= 17) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
};

const CaseListHeader = ({ searchText, onSearchTextChange }) => {
  const { displayName } = useCurrentUser();
  const [firstName] = displayName.split(" ");
  const greeting = getGreeting(useCurrentTime());
  const isNarrow = useIsNarrow();
  return (
    <HeaderBar
      title={useOrganisation().name}
      overline={`${greeting}, ${firstName}`}
      leading={!isNarrow && <Avatar name={displayName} isOnHeader />}
      actions={<SyncIndicator />}
    >
      <SearchBar
        placeholder="Search name or case number"
        value={searchText}
        onChangeText={onSearchTextChange}
      />
    </HeaderBar>
  );
};

export default CaseListHeader;
