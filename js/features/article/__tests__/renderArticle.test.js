import {buildContentItem} from '../../../../dev/testing/builders';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import '../../../locales';
import {lightPalette} from '../../../theme/palettes';
import {loadArticle} from '../loadArticle';
import {renderArticle} from '../renderArticle';

const APPEARANCE = {colors: lightPalette, fontUris: {}, fontSize: 16, bottomInset: 0};

async function renderBody(fields, {otherItems = [], isForPatient} = {}) {
  const services = {
    database: await createTestDatabase({contentItems: otherItems}),
    bundledContent: {images: {'eye.webp': {asset: 1}}},
    assets: {readBase64: async () => 'QUJD'},
    files: {readBase64: () => Promise.reject(new Error('file not found'))},
  };
  const article = await loadArticle(services, buildContentItem(fields));
  return renderArticle(article, {...APPEARANCE, isForPatient}).split('<body')[1];
}

test.each([
  '<script>alert(1)</script>',
  'Text <img src=x onerror=alert(1)>',
  '<pre><script>alert(1)</script></pre>',
  '## <img src=x>',
])('shows the raw HTML in %j as text', async (bodyMd) => {
  const html = await renderBody({bodyMd});

  expect(html).toMatch(/&lt;(script|img)/);
  expect(html).not.toMatch(/<(script|img)/);
});

test('shows markup in the title as text', async () => {
  expect(await renderBody({title: '<b>Hyphema</b>'})).toContain('<h1>&lt;b&gt;Hyphema&lt;/b&gt;</h1>');
});

test.each(['javascript', 'JaVaScRiPt', 'data', 'file'])('shows a %s link as text', async (scheme) => {
  expect(await renderBody({bodyMd: `[Open](${scheme}:alert)`})).toContain('<p>Open</p>');
});

test('keeps a link to another item', async () => {
  expect(await renderBody({bodyMd: '[Timolol](canthus://item/timolol)'})).toContain('href="canthus://item/timolol"');
});

test('keeps a comparison sign and an approximate value', async () => {
  expect(await renderBody({bodyMd: 'IOP <5 for ~2 days or ~3 mm'})).toContain('IOP &lt;5 for ~2 days or ~3 mm');
});

test('embeds a bundled image as a data URI', async () => {
  expect(await renderBody({bodyMd: '![An eye](eye.webp)', mediaKeys: ['eye.webp']})).toContain(
    'src="data:image/webp;base64,QUJD"',
  );
});

test('shows only the caption of an image that is not stored', async () => {
  const html = await renderBody({bodyMd: '![An eye](new.webp)', mediaKeys: ['new.webp']});

  expect(html).toContain('An eye');
  expect(html).not.toContain('<img');
});

test('draws "Do now" as a callout', async () => {
  expect(await renderBody({bodyMd: '## Do now\n\nShield the eye.'})).toContain('class="callout do-now"');
});

test('links to the plates of a condition', async () => {
  const details = {conditionIds: ['hyphema'], imageKey: 'eye.webp', credit: 'Illustration'};
  const otherItems = [buildContentItem({id: 'plate-hyphema', kind: 'atlas', details})];

  expect(await renderBody({id: 'hyphema'}, {otherItems})).toContain('href="canthus://item/plate-hyphema"');
});

test('says that an unreviewed item is model-written', async () => {
  expect(await renderBody({reviewStatus: 'unreviewed'})).toMatch(/Model-written.*not yet reviewed by a clinician/);
});

test('has no link when it is shown to a patient', async () => {
  const fields = {
    bodyMd: '[Timolol](canthus://item/timolol) https://www.aao.org',
    details: {sources: [{title: 'AAO', url: 'https://www.aao.org'}]},
  };

  expect(await renderBody(fields, {isForPatient: true})).not.toContain('<a ');
});
