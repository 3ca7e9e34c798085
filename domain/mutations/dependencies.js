import { getCasePath } from "../paths.js";
import { getHandler } from "./registry.js";

// A mutation depends on the latest earlier mutation that provides a key it requires. A creation
// provides its document; an edit provides each field group that it changes.

const getFieldKeys = (handler, mutation) =>
  Object.keys(mutation.changedFields).map((field) => {
    const isDeclared = handler.record?.fields.some(({ name }) => name === field);
    const groupName = isDeclared ? handler.record.getFieldGroup(field)[0] : field;
    return `${handler.getPath(mutation)}#${groupName}`;
  });

const getProvidedKeys = (handler, mutation) => [
  ...(handler.isCreation ? [handler.getPath(mutation)] : getFieldKeys(handler, mutation)),
  ...(handler.getProvidedKeys?.(mutation) ?? []),
];

const getRequiredKeys = (handler, mutation) => [
  getCasePath(mutation.caseId),
  handler.getPath(mutation),
  ...getFieldKeys(handler, mutation),
  ...(handler.getRequiredKeys?.(mutation) ?? []),
];

/**
 * Fills in `dependsOn` for mutations in queue order. It is derived at each send, so replacing or
 * discarding a mutation needs no update to the ones behind it.
 */
export const linkDependencies = (mutations) => {
  const providerIdByKey = new Map();
  return mutations.map((mutation) => {
    const handler = getHandler(mutation);
    if (handler.isPersonal) return { ...mutation, dependsOn: [] };
    const providerIds = getRequiredKeys(handler, mutation).map((key) => providerIdByKey.get(key));
    for (const key of getProvidedKeys(handler, mutation)) providerIdByKey.set(key, mutation.id);
    return { ...mutation, dependsOn: [...new Set(providerIds.filter(Boolean))] };
  });
};

export const getLockKeys = (mutation) => {
  const handler = getHandler(mutation);
  return [
    mutation.id,
    ...mutation.dependsOn,
    mutation.caseId ? getCasePath(mutation.caseId) : handler.getPath(mutation),
    ...(handler.getLockKeys?.(mutation) ?? []),
  ];
};

/** Splits a batch into groups that share no case, lock or dependency. Each keeps batch order. */
export const groupMutations = (mutations) => {
  let groups = [];
  mutations.forEach((mutation, index) => {
    const keys = getLockKeys(mutation);
    const relatedGroups = groups.filter((group) => keys.some((key) => group.keys.has(key)));
    groups = groups.filter((group) => !relatedGroups.includes(group));
    groups.push({
      keys: new Set([...keys, ...relatedGroups.flatMap((group) => [...group.keys])]),
      indexes: [...relatedGroups.flatMap((group) => group.indexes), index],
    });
  });
  return groups.map(({ indexes }) =>
    indexes.sort((first, second) => first - second).map((index) => mutations[index]),
  );
};
