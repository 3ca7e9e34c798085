// An address is `{ street, city, region, postalCode, country }`. Any part may be null; `country`
// is null for the organisation's own country.
import { createFailure, createSuccess } from "./parseResult.js";
import { removeSeparators } from "./separators.js";

const REGIONAL_LABELS = {
  US: { region: "State", postalCode: "ZIP code" },
  CA: { region: "Province", postalCode: "Postal code" },
};

export const ADDRESS_PARTS = ["street", "city", "region", "postalCode", "country"];

export const getAddressLabels = (country) => ({
  street: "Street",
  city: "City",
  ...REGIONAL_LABELS[country],
  country: "Country, if abroad",
});

/** Returns one line, for display and for directions; "" for a null `address`. */
export const formatAddress = (address) => {
  const { street, city, region, postalCode, country } = address ?? {};
  const regionLine = [region, postalCode].filter(Boolean).join(" ");
  return [street, city, regionLine, country].filter(Boolean).join(", ");
};

export const parsePostalCode = (text, { country }) => {
  const code = removeSeparators(text).toUpperCase();
  if (country === "CA") {
    return /^([A-Z]\d){3}$/.test(code)
      ? createSuccess(`${code.slice(0, 3)} ${code.slice(3)}`)
      : createFailure("Enter a postal code such as K1A 0B1");
  }
  return /^\d{5}(\d{4})?$/.test(code)
    ? createSuccess(code.replace(/^(\d{5})(\d{4})$/, "$1-$2"))
    : createFailure("Enter a ZIP code such as 97205");
};
