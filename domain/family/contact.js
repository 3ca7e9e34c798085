import { joinDetails } from "../joinDetails.js";
import { getCaseChildPath } from "../paths.js";
import { defineRecord } from "../records/defineRecord.js";
import {
  createEmailField,
  createNameField,
  createPhoneField,
  createSwitchField,
  createTextField,
} from "../records/fields.js";

export const getContactPath = (caseId, contactId) => getCaseChildPath(caseId, "family", contactId);

export const contactRecord = defineRecord({
  sections: [
    {
      id: "contact",
      fields: [
        createNameField({
          name: "name",
          label: "Name",
          icon: "account-outline",
          isRequired: true,
          requiredMessage: "Enter the contact’s name",
        }),
        createTextField({
          name: "relationship",
          label: "Relationship",
          icon: "account-multiple-outline",
          hint: "To the decedent, such as Daughter or Executor",
        }),
        createPhoneField({ name: "phone", label: "Phone", icon: "phone-outline" }),
        createEmailField({ name: "email", label: "Email", icon: "email-outline" }),
        createSwitchField({
          name: "isInformant",
          label: "Informant",
          icon: "file-account-outline",
          hint: "Gives the facts for the death certificate. A case has one informant.",
        }),
      ],
    },
  ],
});

/** The informant first, then in the order added. */
export const sortContacts = (contacts) =>
  [...contacts].sort(
    (first, second) =>
      Number(Boolean(second.isInformant)) - Number(Boolean(first.isInformant)) ||
      first.createdAt - second.createdAt,
  );

/** Returns "Daughter · Informant", or as much of it as applies. */
export const formatContactRole = ({ relationship, isInformant }) =>
  joinDetails([relationship, isInformant && "Informant"]);

/** The address is encoded, so that a stored `?` cannot add a subject or a recipient. */
export const getEmailUrl = (email) => `mailto:${encodeURIComponent(email).replace("%40", "@")}`;
