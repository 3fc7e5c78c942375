export const fileModals = <></>;
