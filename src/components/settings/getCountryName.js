const COUNTRY_NAMES = { US: "United States", CA: "Canada" };

export const getCountryName = (country) => COUNTRY_NAMES[country];
