import {renderJpeg} from '../../preview/render-jpeg';
import {drawPdf} from './draw-pdf';
import {drawPhoto, PHOTO_SIZE} from './draw-photo';
import {drawScan, SCAN_SIZE} from './draw-scan';
import type {SampleContent} from './sample-content';

export function renderContent(content: SampleContent): Promise<Uint8Array> {
  switch (content.kind) {
    case 'pdf':
      return drawPdf(content.pages);
    case 'scan':
      return renderJpeg(SCAN_SIZE, context => drawScan(context, content.page));
    case 'photo':
      return renderJpeg(PHOTO_SIZE, context =>
        drawPhoto(context, content.scene),
      );
  }
}
