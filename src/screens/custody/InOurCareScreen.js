import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";

import { summarizeCare } from "../../../domain/custody/inCare";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import SkeletonPage from "../../components/common/SkeletonPage";
import useListContentStyle from "../../components/common/useListContentStyle";
import NamesakeWarning from "../../components/custody/NamesakeWarning";
import PersonInCareRow from "../../components/custody/PersonInCareRow";
import { useIsRowStacked } from "../../components/lists/useIsRowStacked";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import FeedLoader from "../../components/sync/FeedLoader";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useOrganisationTagsInCare } from "../../hooks/useTags";

const toListItems = (locations) =>
  locations.flatMap(({ name, people }) => [
    { type: "location", key: `location/${name}`, title: `${name} · ${people.length}` },
    ...people.map((person, index) => ({
      type: "person",
      key: person.tag.id,
      person,
      isFirst: index === 0,
      isLast: index === people.length - 1,
    })),
  ]);

const CareList = ({ locations, namesakeGroups }) => {
  const now = useCurrentTime();
  const openCase = useOpenCase();
  const contentStyle = useListContentStyle();
  const isStacked = useIsRowStacked();
  const items = useMemo(() => toListItems(locations), [locations]);

  const renderItem = ({ item: { type, title, person, isFirst, isLast } }) =>
    type === "location" ? (
      <SectionLabel isInList>{title}</SectionLabel>
    ) : (
      <PersonInCareRow
        person={person}
        now={now}
        isStacked={isStacked}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => openCase(person.tag.caseId, "tracking")}
      />
    );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<NamesakeWarning groups={namesakeGroups} />}
      contentContainerStyle={contentStyle}
    />
  );
};

const NoPeopleState = ({ onScan }) => (
  <ScrollPage>
    <EmptyState
      icon="account-group-outline"
      title="No one is in our care"
      message="People appear here, by location, from the moment they are tagged."
      action={{ label: "Scan a tag", icon: "barcode-scan", onPress: onScan }}
    />
  </ScrollPage>
);

const InOurCareScreen = ({ navigation }) => {
  const { locations } = useOrganisation();
  const tagsInCare = useOrganisationTagsInCare();
  const summary = useMemo(
    () => tagsInCare && summarizeCare(tagsInCare, locations),
    [tagsInCare, locations],
  );

  return (
    <>
      <HeaderBar title="In our care" onBack={navigation.goBack} />
      <ConnectionStrip />
      {!summary && <SkeletonPage />}
      {summary?.locations.length > 0 && <CareList {...summary} />}
      {summary?.locations.length === 0 && (
        <FeedLoader collection="tags">
          <NoPeopleState onScan={() => navigation.popTo("Main", { screen: "Scan" })} />
        </FeedLoader>
      )}
    </>
  );
};

export default InOurCareScreen;
