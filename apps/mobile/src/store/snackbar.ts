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

const initialState: { message: SnackbarMessage | null } = { message: null };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    /** Replaces the visible message, if there is one. */
    showSnackbar: {
      prepare: (content: SnackbarContent, id: string = nanoid()) => ({
        payload: { ...content, id },
      }),
      reducer(state, { payload: message }: PayloadAction<SnackbarMessage>) {
        state.message = message;
      },
    },
    dismissSnackbar(state, { payload: id }: PayloadAction<string>) {
      if (state.message?.id === id) state.message = null;
    },
  },
  selectors: { selectSnackbar: state => state.message },
});

export const { showSnackbar, dismissSnackbar } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
