import {
  APP_SCHEME,
  DEEP_LINK_TARGETS,
  type DeepLinkTarget,
} from '@tuckaway/contract';

export interface DeepLink {
  target: DeepLinkTarget;
  id: string;
}

// The host is not checked: the system delivers only the associated domain's links.
const LINK_PATTERN = new RegExp(
  `^(?:${APP_SCHEME}:/*|https?://[^/]+/)(\\w+)/([\\w-]+)/?(?:[?#]|$)`,
  'i',
);

export function parseDeepLink(url: string): DeepLink | null {
  const [, name, id] = LINK_PATTERN.exec(url) ?? [];
  const target = DEEP_LINK_TARGETS.find(candidate => candidate === name);
  return target && id ? { target, id } : null;
}
