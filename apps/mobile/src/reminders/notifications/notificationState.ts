import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationSettings } from '../../device/notifications';
import type { AppThunk } from '../../store/types';

// Several times the 50 scheduled and 100 pending notifications of one sync.
const MAX_SUBMITTED_LINKS = 500;

interface NotificationState {
  settings?: NotificationSettings;
  /** Android reports a permission that was never requested as denied. */
  wasPermissionRequested: boolean;
  /** The notifications that the system has shown or will show, oldest first. */
  submittedLinks: string[];
}

const initialState: NotificationState = {
  wasPermissionRequested: false,
  submittedLinks: [],
};

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setSettings(state, { payload }: PayloadAction<NotificationSettings>) {
      state.settings = payload;
    },
    recordPermissionRequest(
      state,
      { payload }: PayloadAction<NotificationSettings>,
    ) {
      state.settings = payload;
      state.wasPermissionRequested = true;
    },
    addSubmittedLink(state, { payload: link }: PayloadAction<string>) {
      state.submittedLinks = state.submittedLinks
        .filter(otherLink => otherLink !== link)
        .concat(link)
        .slice(-MAX_SUBMITTED_LINKS);
    },
    removeSubmittedLink(state, { payload: link }: PayloadAction<string>) {
      state.submittedLinks = state.submittedLinks.filter(
        otherLink => otherLink !== link,
      );
    },
  },
  selectors: {
    selectNotificationSettings: state => state.settings,
    selectWasPermissionRequested: state => state.wasPermissionRequested,
    selectSubmittedLinks: state => state.submittedLinks,
  },
});

const { setSettings, recordPermissionRequest } = notificationSlice.actions;
export const { addSubmittedLink, removeSubmittedLink } =
  notificationSlice.actions;
export const {
  selectNotificationSettings,
  selectWasPermissionRequested,
  selectSubmittedLinks,
} = notificationSlice.selectors;

export function refreshNotificationSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(setSettings(await services.notifications.getSettings()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const settings = await services.notifications.requestPermission();
    dispatch(recordPermissionRequest(settings));
  };
}
