import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { getTaskPath } from "../../../domain/task";
import { pressButton } from "../../support/app";

const GROUP_TITLE = /^(Overdue|Today|Upcoming|No date|Done)$/;

/** Creates a task on the server as `member`, and returns its id and path. */
export const addTask = async (member, orgId, { caseId = null, ...changedFields }) => {
  const taskId = randomUUID();
  await member.apply({
    mutationType: "createTask",
    orgId,
    caseId,
    documentId: taskId,
    changedFields,
  });
  return { id: taskId, path: getTaskPath({ orgId, caseId, taskId }) };
};

export const toggleTask = (title) => pressButton(`Done: ${title}`, "checkbox");

export const findTaskCheckbox = (title) =>
  screen.findByRole("checkbox", { name: `Done: ${title}` });

export const listGroupTitles = () =>
  screen.queryAllByRole("heading", { name: GROUP_TITLE }).map(({ props }) => props.children);
