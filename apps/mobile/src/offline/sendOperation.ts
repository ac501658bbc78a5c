import type {
  CreateItemResponse,
  Item,
  RoutingRule,
  UpdateItemResponse,
} from '@tuckaway/contract';
import type { AxiosRequestConfig } from 'axios';
import { toRequestError } from '../api/requestError';
import { createUploadAdapter } from '../api/uploadAdapter';
import type { AppThunk } from '../store/types';
import { setUpload, type Operation, type SaveOperation } from './outbox';
import { SaveError } from './saveError';

export interface OperationResult {
  /** `null` after a deletion. */
  item: Item | null;
  isDuplicate?: boolean;
  learnedRule?: RoutingRule;
}

interface SendConfig extends AxiosRequestConfig {
  signal: AbortSignal;
}

function toFormFields(request: SaveOperation['request']) {
  const fields: Record<string, string> = {};
  for (const [name, value] of Object.entries(request)) {
    if (value) fields[name] = value;
  }
  return fields;
}

function postItem(
  request: SaveOperation['request'] | undefined,
  config: AxiosRequestConfig,
): AppThunk<Promise<CreateItemResponse>> {
  return async (_dispatch, _getState, { httpClient }) => {
    const { data } = await httpClient.post<CreateItemResponse>(
      '/v1/items',
      request,
      config,
    );
    return data;
  };
}

function sendSave(
  { itemId, request, file }: SaveOperation,
  config: SendConfig,
): AppThunk<Promise<CreateItemResponse>> {
  return async (dispatch, _getState, { services: { files } }) => {
    if (!file) return dispatch(postItem(request, config));

    const uri = files.getQueuedFileUri(itemId);
    if (!uri)
      throw new SaveError('gone', 'The file is no longer on this phone.');

    const adapter = createUploadAdapter(files, {
      fields: toFormFields(request),
      file: { ...file, uri },
      signal: config.signal,
      onProgress: fraction => dispatch(setUpload({ itemId, fraction })),
    });
    dispatch(setUpload({ itemId, fraction: 0 }));
    try {
      return await dispatch(postItem(undefined, { ...config, adapter }));
    } finally {
      dispatch(setUpload(null));
    }
  };
}

/** Every operation is idempotent, so one whose reply was lost can be sent again. */
export function sendOperation(
  operation: Operation,
  config: SendConfig,
): AppThunk<Promise<OperationResult>> {
  return async (dispatch, _getState, { httpClient }) => {
    if (operation.type === 'save') return dispatch(sendSave(operation, config));

    const path = `/v1/items/${operation.itemId}`;
    if (operation.type === 'update' || operation.type === 'edit') {
      const response = await httpClient.patch<UpdateItemResponse>(
        path,
        operation.changes,
        config,
      );
      const { learnedRule, ...item } = response.data;
      return { item, learnedRule };
    }

    try {
      await httpClient.delete(path, config);
    } catch (error) {
      if (toRequestError(error).code !== 'not_found') throw error;
    }
    return { item: null };
  };
}
