/** Returns "1 day" or "3 days". `noun` takes its plural with "s". */
export const formatQuantity = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
