export const ROLE_LABELS = { director: "Funeral director", staff: "Staff", admin: "Administrator" };
