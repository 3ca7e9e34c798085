import { formatPhone } from "../../../domain/phone";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import IconAction from "../common/IconAction";
import ListRow from "../common/ListRow";
import CallButton from "../links/CallButton";
import LinkButton from "../links/LinkButton";
import useLinkActions from "../links/useLinkActions";
import ContactIdentity from "./ContactIdentity";

const ContactCard = ({ contact, onEdit }) => {
  const { composeText, composeEmail } = useLinkActions();
  const { name, phone, email } = contact;

  return (
    <Card hasRows>
      <ListRow
        trailing={
          onEdit && <IconAction icon="pencil-outline" label={`Edit ${name}`} onPress={onEdit} />
        }
      >
        <ContactIdentity contact={contact} />
      </ListRow>
      {Boolean(phone) && (
        <DetailRow
          label="Phone"
          value={formatPhone(phone)}
          trailing={
            <>
              <LinkButton
                icon="message-text"
                label={`Text ${name}`}
                onPress={() => composeText(phone)}
              />
              <CallButton contact={contact} />
            </>
          }
        />
      )}
      {Boolean(email) && (
        <DetailRow
          label="Email"
          value={email}
          trailing={
            <LinkButton icon="email" label={`Email ${name}`} onPress={() => composeEmail(email)} />
          }
        />
      )}
      {!phone && !email && <DetailRow label="Phone and email" />}
    </Card>
  );
};

export default ContactCard;
