import {useSyncExternalStore, type ReactNode} from 'react';
import type {FakeDialogs} from '../../fakes/dialogs';
import {SystemOverlay} from './SystemOverlay';

export function DialogHost({dialogs}: {dialogs: FakeDialogs}): ReactNode {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getOpenDialog);
  if (!dialog) {
    return null;
  }

  const content = (
    <>
      <div className="system-heading">
        <h2>{dialog.title}</h2>
        {dialog.message && <p>{dialog.message}</p>}
      </div>
      {dialog.actions.map(({id, label, isDestructive}) => (
        <button
          key={id}
          className={isDestructive ? 'destructive' : undefined}
          onClick={() => dialogs.chooseAction(label)}>
          {label}
        </button>
      ))}
    </>
  );
  const cancelButton = (
    <button className="emphasized" onClick={dialogs.cancelDialog}>
      {dialog.cancelLabel}
    </button>
  );

  return (
    <SystemOverlay label={dialog.title} onDismiss={dialogs.cancelDialog}>
      {dialog.kind === 'alert' ? (
        <div
          role="alertdialog"
          aria-label={dialog.title}
          className="system-alert system-card">
          {content}
          {cancelButton}
        </div>
      ) : (
        <div className="system-sheet">
          <div className="system-card">{content}</div>
          <div className="system-card">{cancelButton}</div>
        </div>
      )}
    </SystemOverlay>
  );
}
