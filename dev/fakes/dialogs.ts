import type {DialogRequest, DialogService} from '../../services/dialog-service';
import type {Unsubscribe} from '../../services/subscription';
import {createEmitter} from './emitter';

const MAX_ALERT_ACTION_COUNT = 2;

export interface OpenDialog extends DialogRequest<string> {
  kind: 'alert' | 'actionSheet';
}

export interface FakeDialogs extends DialogService {
  /** Returns the topmost dialog. */
  getOpenDialog(): OpenDialog | null;
  chooseAction(label: string): void;
  cancelDialog(): void;
  /** Calls `listener` after a dialog opens or closes. */
  subscribe(listener: () => void): Unsubscribe;
}

interface StackEntry {
  dialog: OpenDialog;
  resolveWithLabel: (label: string | null) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const stack: StackEntry[] = [];
  const changes = createEmitter();

  function openDialog<ActionId extends string>(
    kind: OpenDialog['kind'],
    request: DialogRequest<ActionId>,
  ): Promise<ActionId | null> {
    return new Promise(resolve => {
      stack.push({
        dialog: {...request, kind},
        resolveWithLabel: label =>
          resolve(
            request.actions.find(action => action.label === label)?.id ?? null,
          ),
      });
      changes.emit();
    });
  }

  function closeDialog(label: string | null): void {
    const entry = stack.at(-1);
    if (!entry) {
      throw new Error('No dialog is open');
    }
    const {actions, cancelLabel} = entry.dialog;
    const labels = [...actions.map(action => action.label), cancelLabel];
    if (label !== null && !labels.includes(label)) {
      throw new Error(`label "${label}" is not one of: ${labels.join(', ')}`);
    }
    stack.pop();
    entry.resolveWithLabel(label);
    changes.emit();
  }

  return {
    showAlert(request) {
      if (request.actions.length > MAX_ALERT_ACTION_COUNT) {
        throw new Error(
          `Alert "${request.title}" has ${request.actions.length} actions, but Android shows ${MAX_ALERT_ACTION_COUNT}`,
        );
      }
      return openDialog('alert', request);
    },
    showActionSheet: request => openDialog('actionSheet', request),
    getOpenDialog: () => stack.at(-1)?.dialog ?? null,
    chooseAction: closeDialog,
    cancelDialog: () => closeDialog(null),
    subscribe: changes.subscribe,
  };
}
