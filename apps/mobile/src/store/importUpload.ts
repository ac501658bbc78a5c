import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestError } from '../api/requestError';
import type { LocalFile } from '../device/files';

export interface ImportUpload {
  file: LocalFile;
  /** The fraction sent, from 0 to 1. */
  fraction: number;
  error?: RequestError;
}

/** In the store, so that an upload and its refusal outlast the Import screen. */
export const importUploadSlice = createSlice({
  name: 'importUpload',
  initialState: null as ImportUpload | null,
  reducers: {
    startImportUpload: (_state, action: PayloadAction<LocalFile>) => ({
      file: action.payload,
      fraction: 0,
    }),
    updateImportUpload: (state, action: PayloadAction<Partial<ImportUpload>>) =>
      state && { ...state, ...action.payload },
    clearImportUpload: () => null,
  },
});

export const { startImportUpload, updateImportUpload, clearImportUpload } =
  importUploadSlice.actions;
