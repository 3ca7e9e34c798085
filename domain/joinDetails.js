/** Joins the `parts` that are not blank: "Cooler A · 9:38 AM". */
export const joinDetails = (parts) => parts.filter(Boolean).join(" · ");
