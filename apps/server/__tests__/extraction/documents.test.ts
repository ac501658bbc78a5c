import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createPdf } from '../../../../test/fixtures/pdfs';
import { createZip } from '../../../../test/fixtures/zipFiles';
import { createSlideXml, createWordFile } from './support/officeFiles';
import { useExtractionServer } from './support/useExtractionServer';

const { saveFile, searchItemIds, getThumbnailMetadata, downloadBytes } =
  useExtractionServer();

describe('PDF', () => {
  test('the text of every page is kept, with hyphenated words joined', async () => {
    const pdf = await createPdf([
      { text: 'Boiler manual' },
      { text: 'Check the thermo-\nstat' },
    ]);

    const item = await saveFile('manual.pdf', pdf);

    expect(item.pageText).toBe('Boiler manual\n\nCheck the thermostat');
  });

  test('the first page is the thumbnail', async () => {
    const item = await saveFile(
      'manual.pdf',
      await createPdf([{ text: 'Boiler manual' }]),
    );

    const { width, height } = await getThumbnailMetadata(item);

    expect(height / width).toBeCloseTo(Math.SQRT2);
  });

  test('text in a font that the PDF does not embed is drawn on the thumbnail', async () => {
    const item = await saveFile(
      'manual.pdf',
      await createPdf([{ text: 'Boiler manual' }]),
    );

    const { channels } = await sharp(
      await downloadBytes(item.thumbnailPath),
    ).stats();

    expect(channels[0].min).toBeLessThan(64);
  });

  test('an upload keeps its file name as its title', async () => {
    const pdf = await createPdf([{ text: 'Total' }], {
      info: { Title: 'Company template' },
    });

    expect((await saveFile('Invoice March.pdf', pdf)).title).toBe(
      'Invoice March.pdf',
    );
  });

  test('reading stops after 2,000 pages', async () => {
    const pages = Array.from({ length: 2001 }, (_, index) => ({
      text: `Page ${index + 1}`,
    }));

    const item = await saveFile('long.pdf', await createPdf(pages));

    expect(item.pageText).toMatch(/Page 2000$/);
  });

  test('a PDF sent as a photo becomes a document', async () => {
    const item = await saveFile(
      'photo.jpg',
      await createPdf([{ text: 'Total' }]),
      { type: 'image/jpeg' },
    );

    expect(item).toMatchObject({
      kind: 'document',
      fileMimeType: 'application/pdf',
      pageText: 'Total',
    });
  });
});

describe('Office', () => {
  test("a Word file's runs are joined into paragraphs, without deleted text", async () => {
    const file = await createWordFile(`
      <w:p><w:r><w:t>Ten</w:t></w:r><w:r><w:t>ancy &amp; rent</w:t></w:r></w:p>
      <w:p><w:del><w:r><w:delText>Old</w:delText></w:r></w:del><w:r><w:t>Due</w:t><w:tab/><w:t>monthly</w:t></w:r></w:p>`);

    expect((await saveFile('lease.docx', file)).pageText).toBe(
      'Tenancy & rent\n\nDue monthly',
    );
  });

  test("a PowerPoint file's slides are read in order, then its notes", async () => {
    const file = await createZip({
      'ppt/notesSlides/notesSlide1.xml': createSlideXml('Speak slowly'),
      'ppt/slides/slide10.xml': createSlideXml('Questions'),
      'ppt/slides/slide2.xml': createSlideXml('Roadmap'),
    });

    expect((await saveFile('talk.pptx', file)).pageText).toBe(
      'Roadmap\n\nQuestions\n\nSpeak slowly',
    );
  });

  test("an Excel file's rows are read with values and without formulas", async () => {
    const file = await createZip({
      'xl/sharedStrings.xml':
        '<sst><si><t>Rent</t></si><si><r><t>To</t></r><r><t>tal</t></r></si></sst>',
      'xl/worksheets/sheet1.xml': `<worksheet><sheetData>
        <row><c t="s"><v>0</v></c><c t="inlineStr"><is><t>paid</t></is></c></row>
        <row><c t="s"><v>1</v></c><c/><c><f>SUM(B1)</f><v>950</v></c></row>
      </sheetData></worksheet>`,
    });

    expect((await saveFile('budget.xlsx', file)).pageText).toBe(
      'Rent paid\nTotal 950',
    );
  });

  test('a ZIP bomb is inflated only up to the limit', async () => {
    const padding = ' '.repeat(70 * 1024 * 1024);
    const file = await createWordFile(
      `<w:t>Start</w:t>${padding}<w:t>End</w:t>`,
    );

    expect(await saveFile('bomb.docx', file)).toMatchObject({
      status: 'ready',
      pageText: 'Start',
    });
  });
});

describe('text files', () => {
  test.each([
    ['Markdown', 'list.md', '# Packing\r\n\r\n- Socks', '# Packing\n\n- Socks'],
    [
      'UTF-16',
      'list.txt',
      Buffer.from('\ufeffCrème fraîche', 'utf16le'),
      'Crème fraîche',
    ],
    ['text with NUL', 'list.txt', 'So\0cks', 'Socks'],
    ['text that begins like a GIF', 'list.txt', 'GIFT IDEAS', 'GIFT IDEAS'],
    ['HTML', 'list.html', '<style>p {}</style><p>Socks</p>', 'Socks'],
  ])('%s is read', async (_format, name, content, pageText) => {
    expect(await saveFile(name, content)).toMatchObject({
      status: 'ready',
      pageText,
    });
  });

  test('text is kept up to 1,000,000 characters', async () => {
    const item = await saveFile('server.log', 'requests\n'.repeat(200_000));

    expect(item.pageText.length).toBeGreaterThan(999_990);
    expect(item.pageText.length).toBeLessThanOrEqual(1_000_000);
  });
});

test.each(['report.pdf', 'report.docx', 'report.png'])(
  'a corrupt %s is kept and marked unreadable',
  async name => {
    expect(await saveFile(name, 'not what the name says')).toMatchObject({
      status: 'ready',
      isUnreadable: true,
      fileName: name,
    });
  },
);

test('a file of another format is kept and found by its name', async () => {
  const item = await saveFile(
    'bracket-hinge.stl',
    Buffer.from([0, 255, 1, 254]),
  );

  expect(item).toMatchObject({
    status: 'ready',
    pageText: null,
    isUnreadable: false,
  });
  expect(await searchItemIds('hinge')).toEqual([item.id]);
});
