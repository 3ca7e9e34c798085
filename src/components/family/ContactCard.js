import { formatPhone } from "../../../domain/phone";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import IconAction from "../common/IconAction";
import ListRow from "../common/ListRow";
import CallButton from "./CallButton";
import ContactIdentity from "./ContactIdentity";
import useContactLinks from "./useContactLinks";

const ContactCard = ({ contact, onEdit }) => {
  const { textContact, emailContact } = useContactLinks();
  const { name, phone, email } = contact;
  const renderAction = (icon, label, onPress) => (
    <IconAction variant="tonal" icon={icon} iconSize={20} label={label} onPress={onPress} />
  );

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
              {renderAction("message-text", `Text ${name}`, () => textContact(contact))}
              <CallButton contact={contact} />
            </>
          }
        />
      )}
      {Boolean(email) && (
        <DetailRow
          label="Email"
          value={email}
          trailing={renderAction("email", `Email ${name}`, () => emailContact(contact))}
        />
      )}
      {!phone && !email && <DetailRow label="Phone and email" />}
    </Card>
  );
};

export default ContactCard;
