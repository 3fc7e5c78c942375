export type TemplateModalRoutes = {
  ScheduleTemplates: {boatId: string};
  CopyReminders: {boatId: string};
};
