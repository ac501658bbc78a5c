import { randomUUID } from 'expo-crypto';
import type { RandomIds } from '../randomIds';

export const randomIds: RandomIds = { createId: randomUUID };
