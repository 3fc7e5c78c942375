export const dataExportModals = <></>;
