import {
  createReminderRequestSchema,
  listRemindersQuerySchema,
  updateReminderRequestSchema,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { parseId } from '../http/parseId';
import type { ReminderDependencies } from './dependencies';
import {
  cancelReminder,
  createReminder,
  updateReminder,
} from './manageReminders';
import { deleteReminder } from './queries';
import { listReminders, requireReminder } from './readReminders';

export function createReminderRouter(
  dependencies: ReminderDependencies,
): Router {
  const router = Router();

  router.get('/reminders', async (request, response) => {
    const { user } = getSession(request);
    const query = listRemindersQuerySchema.parse(request.query);
    response.json(await listReminders(dependencies, user, query));
  });

  router.post('/reminders', async (request, response) => {
    const { user } = getSession(request);
    const fields = createReminderRequestSchema.parse(request.body);
    response.status(201).json(await createReminder(dependencies, user, fields));
  });

  router.get('/reminders/:id', async (request, response) => {
    const { user } = getSession(request);
    const id = parseId(request.params.id);
    response.json(await requireReminder(dependencies, user, id));
  });

  router.patch('/reminders/:id', async (request, response) => {
    const { user } = getSession(request);
    const id = parseId(request.params.id);
    const changes = updateReminderRequestSchema.parse(request.body);
    response.json(await updateReminder(dependencies, user, { id, ...changes }));
  });

  router.post('/reminders/:id/cancel', async (request, response) => {
    const { user } = getSession(request);
    const id = parseId(request.params.id);
    response.json(await cancelReminder(dependencies, user, id));
  });

  router.delete('/reminders/:id', async (request, response) => {
    const id = parseId(request.params.id);
    await requireReminder(dependencies, getSession(request).user, id);
    await deleteReminder(dependencies.database, id);
    response.status(204).end();
  });

  return router;
}
