import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** Whether the API responds, which a working network does not guarantee. */
  isReachable: boolean;
  slowQueryKeys: string[];
}

const initialState: ConnectionState = { isReachable: true, slowQueryKeys: [] };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setReachable(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isReachable = isReachable;
    },
    addSlowQuery(state, { payload: key }: PayloadAction<string>) {
      state.slowQueryKeys.push(key);
    },
    removeSlowQuery(state, { payload: key }: PayloadAction<string>) {
      const index = state.slowQueryKeys.indexOf(key);
      if (index >= 0) state.slowQueryKeys.splice(index, 1);
    },
  },
  selectors: {
    selectIsOffline: state => !state.isReachable,
    selectIsSlow: state => state.slowQueryKeys.length > 0,
  },
});

export const { setReachable, addSlowQuery, removeSlowQuery } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsSlow } = connectionSlice.selectors;
