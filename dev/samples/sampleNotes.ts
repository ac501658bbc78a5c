import type { Sample } from './sample';

export const SAMPLE_NOTES: (Sample & { title: string; body: string })[] = [
  {
    title: 'Packing list for Portugal',
    body: '## Hand luggage\n\n- Passport and boarding pass\n- Travel adapter\n- **Rain jacket**\n- Walking shoes\n\nCheck in opens 24 hours before the flight.',
    via: 'manual',
    ageInDays: 3.5,
  },
  {
    title: 'Pasta e ceci',
    body: 'Fry garlic and rosemary in olive oil. Add chickpeas, tomato paste and stock, then cook small pasta in the same pot.',
    via: 'telegram',
    ageInDays: 21,
  },
  {
    title: 'Quarterly planning meeting',
    body: '1. Agree the three goals for the team\n2. Move the client launch to March\n3. Send the slides to finance by Friday',
    via: 'manual',
    ageInDays: 15,
  },
  {
    title: 'Books to read next',
    body: 'A long science fiction novel, the poetry collection from the radio programme, and the sequel to that mystery.',
    via: 'manual',
    ageInDays: 62,
  },
  {
    title: 'Why the sky is blue',
    body: 'Air molecules scatter short wavelengths of sunlight far more than long ones.',
    via: 'whatsapp',
    ageInDays: 120,
  },
];
