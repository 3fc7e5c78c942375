export const engineModals = <></>;
