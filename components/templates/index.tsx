export const templateModals = <></>;
