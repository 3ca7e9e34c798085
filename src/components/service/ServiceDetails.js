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

const ServiceDetails = ({ service, onEditNotes }) => {
  const { serviceAt, location, officiant, notes, mentions } = service;
  const { timeZone } = useOrganisation();
  const { openDirections } = useLinkActions();

  return (
    <>
      <Card hasRows>
        <DetailRow
          icon="calendar-outline"
          label="Date"
          value={serviceAt && formatZoned(serviceAt, timeZone, "EEEE, MMMM d, yyyy")}
        />
        <DetailRow
          icon="clock-outline"
          label="Time"
          value={serviceAt && formatServiceTime(serviceAt, timeZone)}
        />
        <DetailRow
          icon="map-marker-outline"
          label="Location"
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
        <DetailRow icon="account-tie-outline" label="Officiant" value={officiant} />
      </Card>
      <Card
        title="Service notes"
        action={
          onEditNotes && { label: "Edit", "aria-label": "Edit service notes", onPress: onEditNotes }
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
