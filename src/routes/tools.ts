export type ToolsRoutes = {
  Backup: undefined;
  Restore: undefined;
};
