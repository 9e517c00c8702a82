import {getButton} from '../../../dev/automation/controls';

/** Resolves when the preview shows `text`, which by default is on every cover. */
export function waitForPreview(page, text = 'Prepared for') {
  return page.frameLocator('iframe').getByText(text).first().waitFor();
}

export async function openPreview({navigate, page}, job) {
  await navigate('ReportPreview', {jobId: job.id});
  await waitForPreview(page);
}

/** Sends from the preview and resolves to the request that the mail composer got. */
export async function sendToClient({page, services}) {
  await getButton(page, 'Send to client').click();
  await getButton(page.getByRole('dialog', {name: 'New mail'}), 'Send').click();
  await page.getByRole('dialog', {name: 'Report sent'}).waitFor();
  return services.shareService.getRequests().at(-1);
}
