/** One section of a virtualised list: `{ key, title }`, then `{ key, row, isFirst, isLast }`. */
export const toSectionItems = (title, rows, getKey) => {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index) => ({
    key: getKey(row),
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ key: title, title }, ...rowItems];
};

export const getSectionItemKey = ({ key }) => key;

export const getSectionItemType = ({ row }) => (row ? "row" : "title");
