export const SOURCES = [
  'instagram',
  'tiktok',
  'youtube',
  'linkedin',
  'web',
  'photos',
  'whatsapp',
  'telegram',
  'extension',
  'note',
  'other',
] as const;
export type Source = (typeof SOURCES)[number];

export const SOURCE_LABELS: Record<Source, string> = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  linkedin: 'LinkedIn',
  web: 'Web',
  photos: 'Photos',
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  extension: 'Extension',
  note: 'Notes',
  other: 'Other',
};

const SOURCE_BY_DOMAIN: Record<string, Source> = {
  'instagram.com': 'instagram',
  'instagr.am': 'instagram',
  'tiktok.com': 'tiktok',
  'youtube.com': 'youtube',
  'youtu.be': 'youtube',
  'linkedin.com': 'linkedin',
  'lnkd.in': 'linkedin',
};

/** Returns the network that a lower-case `hostname` belongs to, else `web`. */
export function getHostSource(hostname: string): Source {
  const match = Object.entries(SOURCE_BY_DOMAIN).find(
    ([domain]) => hostname === domain || hostname.endsWith(`.${domain}`),
  );
  return match?.[1] ?? 'web';
}
