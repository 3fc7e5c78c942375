export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<ActionId extends string> {
  title: string;
  message?: string;
  actions: DialogAction<ActionId>[];
  cancelLabel: string;
}

/** Each method resolves with the chosen action's ID, or null when cancelled. */
export interface DialogService {
  /** Android shows at most two actions beside the cancel button. */
  showAlert<ActionId extends string>(
    request: DialogRequest<ActionId>,
  ): Promise<ActionId | null>;
  showActionSheet<ActionId extends string>(
    request: DialogRequest<ActionId>,
  ): Promise<ActionId | null>;
}
