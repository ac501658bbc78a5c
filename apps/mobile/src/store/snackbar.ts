import {
  createSlice,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

interface SnackbarContent {
  text: string;
  action?: { label: string; dispatches: UnknownAction };
}

interface SnackbarMessage extends SnackbarContent {
  id: string;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  nextMessage: SnackbarMessage | null;
}

const initialState: SnackbarState = { message: null, nextMessage: null };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    /** A message without an action waits for one with an action, such as Undo. */
    showSnackbar: {
      prepare: (content: SnackbarContent, id: string = nanoid()) => ({
        payload: { ...content, id },
      }),
      reducer(state, { payload: message }: PayloadAction<SnackbarMessage>) {
        if (state.message?.action && !message.action) {
          state.nextMessage = message;
        } else {
          state.message = message;
        }
      },
    },
    dismissSnackbar(state, { payload: id }: PayloadAction<string>) {
      if (state.message?.id !== id) return;
      state.message = state.nextMessage;
      state.nextMessage = null;
    },
  },
  selectors: { selectSnackbar: state => state.message },
});

export const { showSnackbar, dismissSnackbar } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
