import { createApp } from '../../src/app';

function listStackRoutes(stack, mountPath) {
  return stack.flatMap(({ route, handle, rawPath }) => {
    if (route)
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${mountPath}${route.path}`,
      );
    if (!handle.stack) return [];
    return listStackRoutes(
      handle.stack,
      mountPath + rawPath.replace(/\/$/, ''),
    );
  });
}

/** Returns every route of the app, such as `GET /v1/items/:id`. */
export function listRoutes(services): string[] {
  return [...new Set(listStackRoutes(createApp(services).router.stack, ''))];
}
