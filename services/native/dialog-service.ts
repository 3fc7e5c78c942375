import type {ActionSheetProps} from '@expo/react-native-action-sheet';
import type {RefObject} from 'react';
import {Alert, Keyboard, type AlertButton} from 'react-native';
import type {DialogRequest, DialogService} from '../dialog-service';

export function createDialogService(
  actionSheetRef: RefObject<ActionSheetProps | null>,
): DialogService {
  return {
    showAlert,
    async showActionSheet(request) {
      if (!actionSheetRef.current) {
        throw new Error('showActionSheet requires a mounted ActionSheetHost');
      }
      return showActionSheet(actionSheetRef.current, request);
    },
  };
}

function showAlert<ActionId extends string>({
  title,
  message,
  actions,
  cancelLabel,
}: DialogRequest<ActionId>): Promise<ActionId | null> {
  return new Promise(resolve => {
    const cancelAlert = (): void => resolve(null);
    const actionButtons = actions.map<AlertButton>(action => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.id),
    }));
    Alert.alert(
      title,
      message,
      [
        {text: cancelLabel, style: 'cancel', onPress: cancelAlert},
        ...actionButtons,
      ],
      {cancelable: true, onDismiss: cancelAlert},
    );
  });
}

function showActionSheet<ActionId extends string>(
  actionSheet: ActionSheetProps,
  {title, message, actions, cancelLabel}: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  const cancelButtonIndex = actions.length;
  // On Android the keyboard would cover the sheet.
  Keyboard.dismiss();
  return new Promise(resolve => {
    actionSheet.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(action => action.label), cancelLabel],
        cancelButtonIndex,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
      },
      (index = cancelButtonIndex) => resolve(actions[index]?.id ?? null),
    );
  });
}
