export type MaintenanceStackRoutes = {
  Maintenance: {section?: 'upcoming' | 'history'} | undefined;
};

export type MaintenanceModalRoutes = {
  ReminderEdit: {reminderId?: string; boatId?: string};
  /** With `reminderId`, the new service completes that reminder. */
  ServiceEdit: {serviceId?: string; reminderId?: string; boatId?: string};
};
