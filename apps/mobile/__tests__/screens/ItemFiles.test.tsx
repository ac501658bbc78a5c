import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { faults, pressButton } from '../support';
import { openNewItem } from './support/interactions';

const TEXT_FILE = {
  name: 'lease.txt',
  mimeType: 'text/plain',
  content: 'The rent is due monthly.',
};
const PDF_FILE = {
  name: 'lease.pdf',
  mimeType: 'application/pdf',
  content: '%PDF-1.7\n%%EOF\n',
};

async function createScreenshot(text) {
  const svg = `<svg width="600" height="300"><text x="40" y="150" font-family="sans-serif" font-size="48">${text}</text></svg>`;
  const content = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return { name: 'Screenshot.png', mimeType: 'image/png', content };
}

function dropFileRequests({ url }) {
  return url.endsWith('/file') && faults.dropRequest;
}

test('the text in an image is collapsed until it is opened', async () => {
  await openNewItem({
    title: 'Week 6',
    file: await createScreenshot('Tuesday is a tempo run'),
  });
  await screen.findByText('Text in image');
  expect(screen.queryByText('Tuesday is a tempo run')).toBeNull();

  await pressButton('Text in image');

  expect(await screen.findByText('Tuesday is a tempo run')).toBeVisible();
});

test('the image viewer requests the original with the session token', async () => {
  const { user, item } = await openNewItem({
    title: 'Week 6',
    file: await createScreenshot('Rest day'),
  });

  await pressButton('View full image');

  const image = await screen.findByLabelText('Week 6');
  expect(image.props.source).toMatchObject([
    {
      uri: expect.stringContaining(`/v1/items/${item.id}/file`),
      headers: { Authorization: `Bearer ${user.token}` },
    },
  ]);
});

test('Open original hands the file to a viewer', async () => {
  const { app } = await openNewItem({ file: TEXT_FILE });

  await pressButton('Open original');

  await waitFor(() =>
    expect(app.services.files.openedFiles).toMatchObject([
      { name: 'lease.txt' },
    ]),
  );
});

test('Share file hands the file to the share sheet', async () => {
  const { app } = await openNewItem({ file: TEXT_FILE });

  await pressButton('More options');
  await pressButton('Share file');

  await waitFor(() =>
    expect(app.services.shareSheet.sharedFiles).toMatchObject([
      { name: 'lease.txt' },
    ]),
  );
});

test('a failed download is reported', async () => {
  const { app } = await openNewItem({ file: TEXT_FILE });
  app.network.intercept(dropFileRequests);

  await pressButton('Open original');

  expect(await screen.findByText(/be downloaded/)).toBeVisible();
});

test('the PDF viewer shows the current page number', async () => {
  await openNewItem({ file: PDF_FILE });
  await pressButton('Read PDF');

  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2, 9);

  expect(await screen.findByText('Page 2 of 9')).toBeVisible();
});

test('a PDF that cannot be drawn offers another app', async () => {
  await openNewItem({ file: PDF_FILE });
  await pressButton('Read PDF');

  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  expect(await screen.findByText('Open in another app')).toBeVisible();
});

test('Retry downloads a PDF again', async () => {
  const { app } = await openNewItem({ file: PDF_FILE });
  app.network.intercept(dropFileRequests);
  await pressButton('Read PDF');
  await screen.findByText(/be downloaded/);
  app.network.intercept(null);

  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});

test('a PDF that was opened before is readable offline', async () => {
  const { app } = await openNewItem({ file: PDF_FILE });
  await pressButton('Read PDF');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');
  app.network.disconnect();

  await pressButton('Read PDF');

  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});

test('a PDF that is opened offline loads by itself after reconnecting', async () => {
  const { app } = await openNewItem({ file: PDF_FILE });
  await screen.findByRole('button', { name: 'Read PDF' });
  app.network.disconnect();
  await pressButton('Read PDF');
  await screen.findByText("You're offline");

  app.network.connect();

  expect(await screen.findByTestId('pdf-view')).toBeVisible();
});

test('a document shows its size', async () => {
  await openNewItem({ file: TEXT_FILE });

  expect(await screen.findByText(/^Document · 1 KB · Saved/)).toBeVisible();
});
