import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A purchase is unconfirmed from its payment until the server has recorded it. */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: { isUnconfirmed: false },
  reducers: {
    setPurchaseUnconfirmed(state, { payload }: PayloadAction<boolean>) {
      state.isUnconfirmed = payload;
    },
  },
  selectors: {
    selectIsPurchaseUnconfirmed: state => state.isUnconfirmed,
  },
});

export const { setPurchaseUnconfirmed } = purchaseSlice.actions;
export const { selectIsPurchaseUnconfirmed } = purchaseSlice.selectors;
