import { PORTO_ARTICLE } from './portoArticle';
import type { SampleLink } from './sample';

export const SAMPLE_WEB_LINKS: SampleLink[] = [
  {
    url: 'https://travel.example/slow-weekend-in-porto',
    title: 'A slow weekend in Porto',
    description:
      'Two days of river walks, tiled churches, port lodges and one very old tram.',
    paragraphs: PORTO_ARTICLE,
    emoji: 'tram-car',
    via: 'telegram',
    ageInDays: 0.05,
    isLiked: true,
  },
  {
    url: 'https://bakehouse.example/sourdough-starter',
    title: 'Sourdough starter guide',
    description:
      'Mix rye flour and water, feed it daily, and bake your first loaf of bread within a week.',
    emoji: 'bread',
    via: 'extension',
    ageInDays: 3,
  },
  {
    url: 'https://kitchen.example/miso-ramen',
    title: 'Weeknight miso ramen',
    description:
      'A rich noodle soup recipe with a soft egg, sweetcorn and chilli oil, ready in 25 minutes.',
    emoji: 'steaming-bowl',
    via: 'telegram',
    ageInDays: 9,
    isLiked: true,
  },
  {
    url: 'https://travel.example/kyoto-in-autumn',
    title: 'Kyoto in autumn, without the crowds',
    description:
      'A four-day itinerary of quiet temples, early trains and a night in a traditional inn.',
    emoji: 'shinto-shrine',
    via: 'whatsapp',
    ageInDays: 24,
  },
  {
    url: 'https://rail.example/night-trains',
    title: 'Crossing Europe by night train',
    description:
      'Sleeper routes from Paris to Vienna and Venice, with ticket prices and the cabins worth booking.',
    emoji: 'high-speed-train',
    via: 'share',
    ageInDays: 70,
  },
  {
    url: 'https://money.example/index-funds',
    title: 'Index funds, explained in ten minutes',
    description:
      'Why low fees and regular investing beat picking stocks for most long-term savers.',
    emoji: 'chart-increasing',
    via: 'extension',
    ageInDays: 5,
    isLiked: true,
  },
  {
    url: 'https://money.example/mortgage-overpayment',
    title: 'Should you overpay your mortgage?',
    description:
      'Compare your interest rate with what a savings account pays after tax, and keep an emergency fund.',
    emoji: 'bank',
    via: 'share',
    ageInDays: 41,
  },
  {
    url: 'https://shop.example/merino-cardigan',
    title: 'Merino cardigan, moss green',
    description:
      'Relaxed fit, sizes XS to XL. On sale for £64, with free delivery and returns.',
    emoji: 'coat',
    via: 'share',
    ageInDays: 2,
  },
  {
    url: 'https://shop.example/daypack',
    title: 'Waxed canvas backpack, 22 litres',
    description:
      'Padded sleeve and a lifetime guarantee. In stock in three colours; add to basket for £89.',
    emoji: 'backpack',
    via: 'whatsapp',
    ageInDays: 16,
  },
  {
    url: 'https://code.example/postgres-indexes',
    title: 'How database indexes really work',
    description:
      'B-trees, query plans and the SQL mistakes that make a fast server slow.',
    emoji: 'laptop',
    via: 'extension',
    ageInDays: 7,
  },
  {
    url: 'https://code.example/passkeys',
    title: 'Passkeys: signing in without a password',
    description:
      'How your phone and browser use public-key cryptography to stop phishing.',
    emoji: 'locked-with-key',
    via: 'telegram',
    ageInDays: 33,
  },
  {
    url: 'https://home.example/bleed-a-radiator',
    title: 'How to bleed a radiator',
    description:
      'Cold at the top? Turn off the heating, open the valve, then check the boiler pressure.',
    emoji: 'wrench',
    via: 'whatsapp',
    ageInDays: 12,
  },
  {
    url: 'https://screen.example/slow-burn-thrillers',
    title: 'Twelve slow-burn thrillers for a rainy night',
    description:
      'Films and series to stream, from classic detective stories to this year’s festival winners.',
    emoji: 'clapper-board',
    via: 'share',
    ageInDays: 10,
  },
  {
    url: 'https://www.linkedin.com/posts/sample_better-one-to-ones-activity-1',
    title: 'Five questions for better one-to-ones',
    description:
      'A meeting agenda that helps a new manager give feedback and hear what the team needs.',
    emoji: 'handshake',
    via: 'share',
    ageInDays: 4,
  },
  {
    url: 'https://www.linkedin.com/posts/sample_salary-negotiation-activity-2',
    title: 'How to negotiate a job offer',
    description:
      'Research the salary range before the interview, and let the recruiter name a number first.',
    emoji: 'briefcase',
    via: 'share',
    ageInDays: 55,
    isLiked: true,
  },
];
