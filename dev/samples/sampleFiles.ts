import { drawPdf, drawPicture, drawScreenshot } from './drawFiles';
import type { Sample } from './sample';

interface SampleFile extends Sample {
  name: string;
  mimeType: string;
  body?: string;
  drawContent(): Promise<Buffer>;
}

export const SAMPLE_FILES: SampleFile[] = [
  {
    name: 'Screenshot_0412.png',
    mimeType: 'image/png',
    drawContent: () =>
      drawScreenshot('Half marathon plan, week 6', [
        'Monday: rest and stretching',
        'Tuesday: hill repeats, 8 times',
        'Thursday: easy 6 km',
        'Sunday: long run, 16 km',
      ]),
    via: 'share',
    ageInDays: 0.1,
    isLiked: true,
  },
  {
    name: 'Screenshot_0398.png',
    mimeType: 'image/png',
    drawContent: () =>
      drawScreenshot('Poke bowl for two', [
        'Ingredients',
        '200 g sushi rice',
        'Salmon, 1 avocado, edamame',
        'Soy sauce, lime and sesame seeds',
      ]),
    via: 'whatsapp',
    ageInDays: 9.5,
    isLiked: true,
  },
  {
    name: 'Screenshot_0371.png',
    mimeType: 'image/png',
    drawContent: () =>
      drawScreenshot('Your flight to Porto', [
        'Booking reference QX7K2M',
        'Departs Friday 07:40, gate 12',
        'Seat 14A, one cabin bag',
      ]),
    via: 'telegram',
    ageInDays: 18,
  },
  {
    name: 'IMG_2041.jpg',
    mimeType: 'image/jpeg',
    body: 'Sofa and lamp for the living room',
    drawContent: () => drawPicture('couch-and-lamp'),
    via: 'whatsapp',
    ageInDays: 7.5,
  },
  {
    name: 'Household budget.pdf',
    mimeType: 'application/pdf',
    drawContent: () =>
      drawPdf('Monthly budget', [
        'Income after tax: 2,900',
        'Rent and bills: 1,350',
        'Pension and savings: 450',
        'Credit card repayment: 200',
      ]),
    via: 'manual',
    ageInDays: 22,
  },
  {
    name: 'Dishwasher manual.pdf',
    mimeType: 'application/pdf',
    drawContent: () =>
      drawPdf('Dishwasher care', [
        'Rinse the filter once a week.',
        'Refill the salt when the indicator is lit.',
        'Error E24 means that the drain hose is blocked.',
      ]),
    via: 'share',
    ageInDays: 80,
  },
];
