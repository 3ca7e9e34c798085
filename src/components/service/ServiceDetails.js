import { createMentionText } from "../../../domain/mentions";
import { getDifferingZoneName } from "../../../domain/service";
import { formatZoned, formatZonedTime } from "../../../domain/zonedTime";
import { useOrganisation } from "../../hooks/useOrganisation";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import LinkButton from "../links/LinkButton";
import useLinkActions from "../links/useLinkActions";
import MentionText from "../mentions/MentionText";

const formatServiceTime = (serviceAt, timeZone) =>
  [formatZonedTime(serviceAt, timeZone), getDifferingZoneName(serviceAt, timeZone)]
    .filter(Boolean)
    .join(" ");

/** `onEdit(fieldName)` opens the form. It is absent when the case is read-only. */
const ServiceDetails = ({ service, onEdit }) => {
  const { serviceAt, location, officiant, notes, mentions } = service;
  const { timeZone } = useOrganisation();
  const { openDirections } = useLinkActions();
  const getBlankRowAction = (fieldName) =>
    onEdit && !service[fieldName] ? () => onEdit(fieldName) : undefined;

  return (
    <>
      <Card hasRows>
        <DetailRow
          icon="calendar-outline"
          label="Date"
          onPress={getBlankRowAction("serviceAt")}
          value={serviceAt && formatZoned(serviceAt, timeZone, "EEEE, MMMM d, yyyy")}
        />
        <DetailRow
          icon="clock-outline"
          label="Time"
          onPress={getBlankRowAction("serviceAt")}
          value={serviceAt && formatServiceTime(serviceAt, timeZone)}
        />
        <DetailRow
          icon="map-marker-outline"
          label="Location"
          onPress={getBlankRowAction("location")}
          value={location}
          trailing={
            Boolean(location) && (
              <LinkButton
                icon="directions"
                label={`Directions to ${location}`}
                onPress={() => openDirections(location)}
              />
            )
          }
        />
        <DetailRow
          icon="account-tie-outline"
          label="Officiant"
          onPress={getBlankRowAction("officiant")}
          value={officiant}
        />
      </Card>
      <Card
        title="Service notes"
        action={
          onEdit && {
            label: "Edit",
            "aria-label": "Edit service notes",
            onPress: () => onEdit("notes"),
          }
        }
      >
        {notes ? (
          <MentionText selectable value={createMentionText(notes, mentions)} />
        ) : (
          <AppText color="textSecondary">Not recorded</AppText>
        )}
      </Card>
    </>
  );
};

export default ServiceDetails;
