import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import {
  getSectionItemKey,
  getSectionItemType,
  toSectionItems,
} from "../../components/common/sectionItems";
import SectionLabel from "../../components/common/SectionLabel";
import SkeletonRows from "../../components/common/SkeletonRows";
import StickyFooter from "../../components/common/StickyFooter";
import useListContentStyle from "../../components/common/useListContentStyle";
import ChangeSheet from "../../components/sync/ChangeSheet";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import QueuedChangeRow from "../../components/sync/QueuedChangeRow";
import { useIsOnline } from "../../hooks/useConnection";
import { useQueuedChanges } from "../../hooks/useQueuedChanges";
import { useSession } from "../../hooks/useSession";
import { useSyncSummary } from "../../hooks/useSyncSummary";

const toEntryItems = (title, entries) =>
  toSectionItems(title, entries, ({ mutation }) => mutation.id);

const isWaiting = ({ state }) => state === "waiting";

const ChangeList = ({ entries }) => {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const contentStyle = useListContentStyle();
  const [selectedId, setSelectedId] = useState(null);
  const blockedEntries = entries.filter((entry) => !isWaiting(entry));
  const items = [
    ...toEntryItems("Needs your attention", blockedEntries),
    ...toEntryItems("Waiting to send", entries.filter(isWaiting)),
  ];

  const renderItem = ({ item: { key, title, row, ...position } }) =>
    title ? (
      <SectionLabel isInList>{title}</SectionLabel>
    ) : (
      <QueuedChangeRow entry={row} {...position} onPress={() => setSelectedId(key)} />
    );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={getSectionItemKey}
        getItemType={getSectionItemType}
        renderItem={renderItem}
        contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      />
      {isOnline && entries.some((entry) => isWaiting(entry) && !entry.isHeld) && (
        <StickyFooter>
          <ActionButton icon="cloud-upload-outline" label="Send all now" onPress={sync.resume} />
        </StickyFooter>
      )}
      <ChangeSheet entries={entries} mutationId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
};

const EmptyQueue = () => {
  const { icon, tone, title } = useSyncSummary();
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message="Nothing is waiting to be sent. What you enter offline is listed here until the office has it."
    />
  );
};

const SyncScreen = ({ navigation }) => {
  const entries = useQueuedChanges();
  return (
    <>
      <HeaderBar title="Sync" onBack={navigation.goBack} />
      <ConnectionStrip />
      {entries?.length > 0 ? (
        <ChangeList entries={entries} />
      ) : (
        <ScrollPage>{entries ? <EmptyQueue /> : <SkeletonRows />}</ScrollPage>
      )}
    </>
  );
};

export default SyncScreen;
