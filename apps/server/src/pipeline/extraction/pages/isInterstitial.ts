// An article may be titled "Access denied" or have a login box; it is longer.
const MAX_INTERSTITIAL_TEXT_LENGTH = 2000;
const MAX_NOTICE_TEXT_LENGTH = 400;

const TITLE_SEPARATOR = / [|•·–—/-] /;
const INTERSTITIAL_TITLES = [
  /^(just a moment|one moment,? please|please wait( for verification)?|loading|redirecting)\W*$/i,
  /^(attention required|access denied|(403 )?forbidden|blocked|too many requests)\W*$/i,
  /^(robot check|captcha|human verification|client challenge|(vercel )?security (check(point)?|verification))\W*$/i,
  /^(are you a (robot|human)|verify(ing)? (that )?you are (a )?human|pardon our interruption)\W*$/i,
  /^(checking your browser|before you continue|access to this page has been denied)\b/i,
  /^(log ?in|sign ?(in|up))( or sign ?(in|up)| required| ?to (continue|view|facebook|x).*)?\W*$/i,
];
// What a network's script shell is titled before its script runs.
const SHELL_TITLE =
  /^(- )?(instagram|youtube|tiktok( - make your day)?|linkedin|facebook|x|twitter|reddit( - (dive into anything|the heart of the internet))?)$/i;

const CONSENT_HOST = /^(consent|guce)\./;
const LOGIN_PATH = /\/(log-?in|sign[-_]?in|authwall)(\.\w+|\/identifier)?\/?$/i;
const BLOCKING_NOTICE =
  /(enable|turn on) (javascript|js|cookies)|javascript is (disabled|required|not available)|verify (that )?you are (a )?human|not a robot|unusual traffic/i;

interface InterstitialEvidence {
  url: string;
  title: string;
  description: string;
  text: string;
  hasPasswordField: boolean;
}

function hasInterstitialTitle(title: string): boolean {
  return title
    .split(TITLE_SEPARATOR)
    .some(part => INTERSTITIAL_TITLES.some(pattern => pattern.test(part)));
}

export function isInterstitial({
  url,
  title,
  description,
  text,
  hasPasswordField,
}: InterstitialEvidence): boolean {
  const { hostname, pathname } = new URL(url);
  if (CONSENT_HOST.test(hostname) || SHELL_TITLE.test(title)) return true;
  if (text.length > MAX_INTERSTITIAL_TEXT_LENGTH) return false;
  if (hasInterstitialTitle(title) || LOGIN_PATH.test(pathname)) return true;
  if (description || text.length > MAX_NOTICE_TEXT_LENGTH) return false;
  return hasPasswordField || BLOCKING_NOTICE.test(text) || (!title && !text);
}
