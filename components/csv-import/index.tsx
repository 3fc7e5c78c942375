export const csvImportModals = <></>;
