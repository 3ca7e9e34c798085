import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";

import { useMemberNames } from "../../hooks/useMembers";
import { useOpenCase } from "../../hooks/useOpenCase";
import EmptyState from "../common/EmptyState";
import HeaderBar from "../common/HeaderBar";
import ScrollPage from "../common/ScrollPage";
import useListContentStyle from "../common/useListContentStyle";
import ConnectionStrip from "../sync/ConnectionStrip";
import CaseRow from "./CaseRow";

/** The page behind a count of the Today strip. A row opens the case at `tab`. */
const TodayCaseList = ({ title, caseRows, tab, getFact, emptyState }) => {
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const memberNames = useMemberNames();
  const contentStyle = useListContentStyle();

  const renderItem = ({ item, index }) => (
    <CaseRow
      caseRow={item}
      detail={memberNames[item.directorId]}
      fact={getFact?.(item)}
      isFirst={index === 0}
      isLast={index === caseRows.length - 1}
      onPress={() => openCase(item.id, tab)}
    />
  );

  return (
    <>
      <HeaderBar title={title} onBack={navigation.goBack} />
      <ConnectionStrip />
      {caseRows?.length === 0 ? (
        <ScrollPage>
          <EmptyState {...emptyState} />
        </ScrollPage>
      ) : (
        <FlashList
          data={caseRows}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
          contentContainerStyle={contentStyle}
        />
      )}
    </>
  );
};

export default TodayCaseList;
