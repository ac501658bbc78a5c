import axios, { type AxiosResponse } from 'axios';

/** Follows no redirect and resolves for every status. */
export const browserClient = axios.create({
  maxRedirects: 0,
  validateStatus: null,
  proxy: false,
});

function postForm(url: string, fields: [string, string][]) {
  return browserClient.post<string>(
    url,
    new URLSearchParams(fields).toString(),
  );
}

function getLocation(response: AxiosResponse): string {
  return String(response.headers.location);
}

/** Submits the form of templates/formPost.eta. */
function submitFormPost(html: string) {
  const [, action = ''] = /action="(.+?)"/.exec(html) ?? [];
  const inputs = [...html.matchAll(/name="(.+?)" value="(.+?)"/g)];
  return postForm(
    action,
    inputs.map(([, name = '', value = '']) => [name, value]),
  );
}

/**
 * Acts as the browser on a fake provider's consent page: signs in as `email`,
 * or cancels without one. Returns the URL that would open the app.
 */
export async function submitConsentPage(
  authorizationUrl: string,
  email?: string,
): Promise<string> {
  const consent = await postForm(
    authorizationUrl,
    email ? [['email', email]] : [],
  );
  const callback = await (consent.status === 200
    ? submitFormPost(consent.data)
    : browserClient.get(getLocation(consent)));
  return getLocation(callback);
}
