import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CreateItemRequest, UpdateItemRequest } from '@tuckaway/contract';
import type { RequestError } from '../api/requestError';
import type { FileMetadata } from '../device/files';

export interface OperationIdentity {
  id: string;
  /** The account that the operation is stored for and sent as. */
  userId: string;
  /** Operations are sent in ascending order of this number. */
  sequence: number;
}

export interface SaveOperation extends OperationIdentity {
  type: 'save';
  itemId: string;
  request: CreateItemRequest & { savedAt: string };
  /** The content is in the device's queue directory, under `itemId`. */
  file: FileMetadata | null;
  /** While set, the save is skipped. */
  failure: RequestError | null;
}

/** Text that the user typed, which is never rolled back. An item has at most one. */
export interface EditOperation extends OperationIdentity {
  type: 'edit';
  itemId: string;
  /** Identifies the edit to the user after the item has been deleted elsewhere. */
  itemTitle: string;
  changes: Pick<UpdateItemRequest, 'title' | 'body' | 'tags'>;
  /** While set, the edit is skipped. */
  failure: RequestError | null;
}

export interface UpdateOperation extends OperationIdentity {
  type: 'update';
  itemId: string;
  changes: Pick<UpdateItemRequest, 'liked' | 'categoryId'>;
}

interface DeleteOperation extends OperationIdentity {
  type: 'delete';
  itemId: string;
  /** The deletion is held back while this snackbar offers Undo. */
  snackbarId: string;
}

/** Carries the user's content, so it stays in the outbox after a failure. */
export type ContentOperation = SaveOperation | EditOperation;

export type Operation = ContentOperation | UpdateOperation | DeleteOperation;

export function hasContent(
  operation: Operation,
): operation is ContentOperation {
  return operation.type === 'save' || operation.type === 'edit';
}

/** The writes that the server has not confirmed yet. */
interface OutboxState {
  operations: Operation[];
  upload: { itemId: string; fraction: number } | null;
}

const initialState: OutboxState = { operations: [], upload: null };

function omitOperations(state: OutboxState, operations: Operation[]) {
  const ids = new Set(operations.map(({ id }) => id));
  return state.operations.filter(({ id }) => !ids.has(id));
}

function mergeOperations(state: OutboxState, operations: Operation[]) {
  state.operations = omitOperations(state, operations)
    .concat(operations)
    .sort((first, second) => first.sequence - second.sequence);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Adds operations that are already on disk. */
    addStoredOperations(state, { payload }: PayloadAction<Operation[]>) {
      mergeOperations(state, payload);
    },
    /** Adds or replaces operations; the middleware writes them to disk. */
    putOperations(state, { payload }: PayloadAction<Operation[]>) {
      mergeOperations(state, payload);
    },
    removeOperations(state, { payload }: PayloadAction<Operation[]>) {
      state.operations = omitOperations(state, payload);
    },
    setUpload(state, { payload }: PayloadAction<OutboxState['upload']>) {
      state.upload = payload;
    },
  },
  selectors: {
    selectOperations: state => state.operations,
    selectQueuedSave: (state, itemId: string) =>
      state.operations.find(
        (operation): operation is SaveOperation =>
          operation.type === 'save' && operation.itemId === itemId,
      ),
    selectQueuedEdit: (state, itemId: string) =>
      state.operations.find(
        (operation): operation is EditOperation =>
          operation.type === 'edit' && operation.itemId === itemId,
      ),
    selectQueuedSaveCount: state =>
      state.operations.filter(({ type }) => type === 'save').length,
    selectUploadFraction: ({ upload }, itemId: string) =>
      upload?.itemId === itemId ? upload.fraction : null,
  },
});

export const {
  addStoredOperations,
  putOperations,
  removeOperations,
  setUpload,
} = outboxSlice.actions;
export const {
  selectOperations,
  selectQueuedEdit,
  selectQueuedSave,
  selectQueuedSaveCount,
  selectUploadFraction,
} = outboxSlice.selectors;
