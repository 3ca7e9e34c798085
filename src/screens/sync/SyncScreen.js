import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import SkeletonRows from "../../components/common/SkeletonRows";
import StickyFooter from "../../components/common/StickyFooter";
import useListContentStyle from "../../components/common/useListContentStyle";
import ChangeSheet from "../../components/sync/ChangeSheet";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import QueuedChangeRow from "../../components/sync/QueuedChangeRow";
import { useQueuedChanges } from "../../hooks/useQueuedChanges";
import { useSession } from "../../hooks/useSession";
import { useSyncSummary } from "../../hooks/useSyncSummary";

const toSectionItems = (label, entries) =>
  entries.length === 0
    ? []
    : [
        { key: label, label },
        ...entries.map((entry, index) => ({
          key: entry.mutation.id,
          entry,
          isFirst: index === 0,
          isLast: index === entries.length - 1,
        })),
      ];

const isWaiting = ({ state }) => state === "waiting";

const ChangeList = ({ entries }) => {
  const { sync } = useSession();
  const contentStyle = useListContentStyle();
  const [selectedId, setSelectedId] = useState(null);
  const blockedEntries = entries.filter((entry) => !isWaiting(entry));
  const items = [
    ...toSectionItems("Needs your attention", blockedEntries),
    ...toSectionItems("Waiting to send", entries.filter(isWaiting)),
  ];

  const renderItem = ({ item: { key, label, ...rowProps } }) =>
    label ? (
      <SectionLabel isInList>{label}</SectionLabel>
    ) : (
      <QueuedChangeRow {...rowProps} onPress={() => setSelectedId(key)} />
    );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ label }) => (label ? "label" : "entry")}
        renderItem={renderItem}
        contentContainerStyle={contentStyle}
      />
      {entries.some((entry) => isWaiting(entry) && !entry.isHeld) && (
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
      message="Nothing is waiting to be sent. Whatever you enter without a connection is kept on this phone, and listed here until the office has it."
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
