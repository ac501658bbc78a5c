import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  current: Session | null;
  /** The server may have deleted the account, although no response has said so. */
  isDeletionPending: boolean;
}

const initialState: SessionState = { current: null, isDeletionPending: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession(state, { payload: session }: PayloadAction<Session>) {
      state.current = session;
    },
    markDeletionPending(state) {
      state.isDeletionPending = true;
    },
  },
  selectors: {
    selectSession: state => state.current,
    selectIsDeletionPending: state => state.isDeletionPending,
  },
});

/** Handled by the root reducer, which resets every slice. */
export const clearSession = createAction('session/clearSession');

export const { setSession, markDeletionPending } = sessionSlice.actions;
export const { selectSession, selectIsDeletionPending } =
  sessionSlice.selectors;
