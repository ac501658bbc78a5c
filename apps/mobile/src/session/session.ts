import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export interface Session {
  token: string;
  userId: string;
}

const initialState: { current: Session | null } = { current: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession(state, { payload: session }: PayloadAction<Session>) {
      state.current = session;
    },
  },
  selectors: { selectSession: state => state.current },
});

/** Handled by the root reducer, which resets every slice. */
export const clearSession = createAction('session/clearSession');

export const { setSession } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;
