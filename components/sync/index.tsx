export const syncModals = <></>;
