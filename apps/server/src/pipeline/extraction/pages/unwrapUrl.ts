import { resolveHttpUrl } from './resolveHttpUrl';

/** Patterns of host and path, with the query parameters that may hold the target. */
const WRAPPERS: [pattern: RegExp, parameterNames: string[]][] = [
  [/^lm?\.(instagram|facebook|messenger|threads)\.(com|net)\//, ['u']],
  [/^(www\.)?google\.(com?\.)?\w+\/url$/, ['q', 'url']],
  [/^(www\.)?youtube\.com\/redirect$/, ['q']],
  [/^consent\.(youtube|google)\.com\//, ['continue']],
  [/^(www\.)?linkedin\.com\/(redir\/redirect|safety\/go)\/?$/, ['url']],
  [/^out\.reddit\.com\//, ['url']],
  [/^\w+\.safelinks\.protection\.outlook\.com\//, ['url']],
];

/** Returns the target of a link that carries it in its query, else `url`. */
export function unwrapUrl(url: string): string {
  const { hostname, pathname, searchParams } = new URL(url);
  const [, parameterNames = []] =
    WRAPPERS.find(([pattern]) => pattern.test(hostname + pathname)) ?? [];
  const targetUrl = parameterNames
    .map(name => resolveHttpUrl(searchParams.get(name)))
    .find(Boolean);
  return targetUrl ? unwrapUrl(targetUrl) : url;
}
