export const photoModals = <></>;
