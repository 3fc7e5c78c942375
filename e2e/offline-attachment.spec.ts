import {expect, test} from '@playwright/test';
import {API_PATH} from '../dev/preview/routes';
import {
  createServerSession,
  generateEmail,
  openPreview,
  setOnline,
  signIn,
} from './support';
import {buildPdfFile, chooseFiles} from './support/choose-files';
import {getButton} from './support/get-button';

test('a PDF attached offline reaches the server once, after a reload', async ({
  page,
  request,
}) => {
  const email = generateEmail();
  const pdfFile = await buildPdfFile('Policy.pdf');
  let uploadCount = 0;
  page.on('request', pageRequest => {
    if (pageRequest.url().endsWith(`${API_PATH}/files`)) {
      uploadCount += 1;
    }
  });
  await openPreview(page);
  await signIn(page, email);
  await getButton(page, 'Add your first boat').click();
  await setOnline(page, false);
  await page.getByLabel('Name', {exact: true}).fill('Sea Lark');
  await getButton(page, 'Save').click();

  await page.getByRole('tab', {name: 'Documents'}).click();
  await getButton(page, 'Add document').click();
  await chooseFiles(page, getButton(page, 'PDF or file'), [pdfFile]);
  await expect(getButton(page, 'Remove page 1')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.reload();
  await setOnline(page, true);
  await expect(getButton(page, 'Backup status: Backed up')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Backup status: Backed up')).toBeVisible();

  const {headers} = await createServerSession(request, email);
  const pull = await request.get(`${API_PATH}/records?sinceRevision=0`, {
    headers,
  });
  const attachments = (await pull.json()).records.filter(
    (record: {type: string}) => record.type === 'attachment',
  );
  expect(attachments).toHaveLength(1);
  const download = await request.get(
    `${API_PATH}/files/${attachments[0].data.storageKey}`,
    {headers},
  );
  expect(await download.body()).toEqual(pdfFile.buffer);
  expect(uploadCount).toBe(1);
});
