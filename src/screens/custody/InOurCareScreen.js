import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { summarizeCare } from "../../../domain/custody/inCare";
import { formatPersonName } from "../../../domain/personName";
import AlertBanner from "../../components/common/AlertBanner";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import SkeletonRows from "../../components/common/SkeletonRows";
import useListContentStyle from "../../components/common/useListContentStyle";
import PersonInCareRow from "../../components/custody/PersonInCareRow";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { spacing } from "../../constants/theme";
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

const NamesakeWarnings = ({ namesakeGroups }) => (
  <View style={styles.warnings}>
    {namesakeGroups.map((cases) => (
      <AlertBanner
        key={cases[0].id}
        tone="warning"
        title={`${cases.length} people named ${cases[0].lastName}`}
        message={`${cases.map(formatPersonName).join(" and ")}. Scan the tag before any move.`}
      />
    ))}
  </View>
);

const CareList = ({ locations, namesakeGroups }) => {
  const now = useCurrentTime();
  const openCase = useOpenCase();
  const contentStyle = useListContentStyle();

  const renderItem = ({ item: { type, title, person, isFirst, isLast } }) =>
    type === "location" ? (
      <SectionLabel isInList>{title}</SectionLabel>
    ) : (
      <PersonInCareRow
        person={person}
        now={now}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => openCase(person.tag.caseId, "tracking")}
      />
    );

  return (
    <FlashList
      data={toListItems(locations)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<NamesakeWarnings namesakeGroups={namesakeGroups} />}
      contentContainerStyle={contentStyle}
    />
  );
};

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
      {summary?.locations.length > 0 ? (
        <CareList {...summary} />
      ) : (
        <ScrollPage>
          {summary ? (
            <EmptyState
              icon="account-group-outline"
              title="No one is in our care"
              message="People appear here, by location, from the moment they are tagged."
              action={{
                label: "Scan a tag",
                icon: "barcode-scan",
                onPress: () => navigation.popTo("Main", { screen: "Scan" }),
              }}
            />
          ) : (
            <SkeletonRows />
          )}
        </ScrollPage>
      )}
    </>
  );
};

const styles = StyleSheet.create({ warnings: { gap: spacing.sm } });

export default InOurCareScreen;
