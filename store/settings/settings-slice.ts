import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountSettings} from '../../models/locale';
import {listChangedFields, overlayFields} from '../../models/record-changes';

export interface AlertSettings {
  maintenance: boolean;
  documents: boolean;
}

export interface SettingsState {
  /** Follows the user across devices. */
  account: AccountSettings;
  /** Fields of `account` that the server does not have yet. */
  pendingFields: string[];
  alerts: AlertSettings;
  selectedBoatId: string | null;
}

const initialState: SettingsState = {
  account: {fuelUnit: 'L', lengthUnit: 'm', currency: 'EUR'},
  pendingFields: [],
  alerts: {maintenance: true, documents: true},
  selectedBoatId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    accountSettingsEdited(
      state,
      action: PayloadAction<Partial<AccountSettings>>,
    ) {
      state.account = {...state.account, ...action.payload};
      state.pendingFields = [
        ...new Set([...state.pendingFields, ...Object.keys(action.payload)]),
      ];
    },
    /** Adopts the server's settings, except for pending fields that still differ from them. */
    accountSettingsReceived(state, action: PayloadAction<AccountSettings>) {
      const differingFields = listChangedFields(state.account, action.payload);
      state.pendingFields = state.pendingFields.filter(fieldName =>
        differingFields.includes(fieldName),
      );
      if (differingFields.length > state.pendingFields.length) {
        state.account = overlayFields(
          action.payload,
          state.account,
          state.pendingFields,
        );
      }
    },
    alertSettingsEdited(state, action: PayloadAction<Partial<AlertSettings>>) {
      state.alerts = {...state.alerts, ...action.payload};
    },
    boatSelected(state, action: PayloadAction<string | null>) {
      state.selectedBoatId = action.payload;
    },
  },
  selectors: {
    selectAccountSettings: state => state.account,
    selectAlertSettings: state => state.alerts,
    selectDefaultCurrency: state => state.account.currency,
  },
});

export const {
  accountSettingsEdited,
  accountSettingsReceived,
  alertSettingsEdited,
  boatSelected,
} = settingsSlice.actions;
export const {
  selectAccountSettings,
  selectAlertSettings,
  selectDefaultCurrency,
} = settingsSlice.selectors;
