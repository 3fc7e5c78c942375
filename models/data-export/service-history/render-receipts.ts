import {groupByKey} from '../../collections';
import {html, type Html} from './html';
import {renderDetails} from './render-parts';
import {
  MAX_RECEIPT_IMAGE_COUNT,
  MAX_RECEIPT_IMAGES_SIZE_MB,
  type ReceiptImage,
  type Report,
} from './report';

/** Lists, by service ID, "Receipt 3" for each image in the appendix and "2 receipts on file" for the others. */
export function listReceiptLabels({
  receipts,
  receiptImages,
  t,
}: Report): Map<string, string[]> {
  const receiptsByServiceId = groupByKey(receipts, ({service}) => service.id);
  const imagesByServiceId = groupByKey(
    receiptImages,
    ({service}) => service.id,
  );
  const labelsByServiceId = new Map<string, string[]>();
  for (const [serviceId, serviceReceipts] of receiptsByServiceId) {
    const images = imagesByServiceId.get(serviceId) ?? [];
    const labels: string[] = images.map(({number}) =>
      t('files.receipts.numbered', {number}),
    );
    const count = serviceReceipts.length - images.length;
    if (count > 0) {
      labels.push(t('dataExport.report.receiptsOnFile', {count}));
    }
    labelsByServiceId.set(serviceId, labels);
  }
  return labelsByServiceId;
}

export function renderReceipts(report: Report): Html | null {
  const {receiptImages, omittedReceipts, t} = report;
  if (receiptImages.length === 0 && omittedReceipts.length === 0) {
    return null;
  }
  return html`<section class="${receiptImages.length > 0 && 'appendix'}">
    <h2>${t('dataExport.names.receipt')}</h2>
    ${omittedReceipts.length > 0 && html`<p class="notice">${formatOmissions(report)}</p>`}
    ${receiptImages.map(image => renderReceiptImage(image, report))}
  </section>`;
}

function formatOmissions({omittedReceipts, t}: Report): string {
  const receiptsByCause = groupByKey(omittedReceipts, ({reason}) =>
    reason === 'pdf' || reason === 'overLimit' ? reason : 'unavailable',
  );
  const sentences = Array.from(receiptsByCause, ([cause, receipts]) =>
    t(`dataExport.report.omittedReceipts.${cause}`, {
      count: receipts.length,
      imageLimit: MAX_RECEIPT_IMAGE_COUNT,
      sizeLimit: MAX_RECEIPT_IMAGES_SIZE_MB,
    }),
  );
  return [...sentences, t('dataExport.report.askOwner')].join(' ');
}

function renderReceiptImage(
  {service, number, dataUri}: ReceiptImage,
  {formatters, t}: Report,
): Html {
  return html`<figure>
    <img src="${dataUri}" alt="" />
    <figcaption>
      <strong>${t('files.receipts.numbered', {number})}</strong>
      ${renderDetails(formatters.formatDate(service.date), service.title)}
    </figcaption>
  </figure>`;
}
