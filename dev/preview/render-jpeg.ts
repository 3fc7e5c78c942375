const JPEG_QUALITY = 0.85;

export async function renderJpeg(
  {width, height}: {width: number; height: number},
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`A canvas of ${width} by ${height} px has no 2D context`);
  }
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  drawImage(context);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}
