export const PRINTED_HEADING = 'Entropy and the second law';
export const PRINTED_PARAGRAPHS = [
  'The entropy of an isolated system never decreases, and it stays constant only when every step is reversible.',
  'A cup of tea cools until it matches the room. The reverse would conserve energy just as well, yet it is never seen.',
  'An engine placed between two reservoirs can turn part of the heat into work, but never all of it.',
];

const SKEWED_PAGE_HTML = `
  <body style="margin: 0; height: 100vh; display: grid; place-items: center; perspective: 1200px; overflow: hidden;
    background: repeating-linear-gradient(96deg, #6b4a2f, #7d5939 40px, #66452b 90px)">
    <div style="box-sizing: border-box; width: 700px; height: 990px; padding: 64px; color: #222; font: 29px/1.5 serif;
      background: linear-gradient(150deg, #f4f0e6, #d6d0c2); box-shadow: 0 8px 24px #0008;
      transform: rotateX(26deg) rotateY(-10deg) rotateZ(13deg)">
      <h3>${PRINTED_HEADING}</h3>
      ${PRINTED_PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join('')}
    </div>
  </body>`;

/** Returns a 1200 × 1600 JPEG of a printed A4 page on a desk, tilted and turned. */
export async function renderSkewedPagePhoto(browser) {
  const page = await browser.newPage({ viewport: { width: 1200, height: 1600 }, deviceScaleFactor: 1 });
  await page.setContent(SKEWED_PAGE_HTML);
  const photo = await page.screenshot({ type: 'jpeg', quality: 85 });
  await page.close();
  return photo;
}

/** Makes the browser's camera show the JPEG `photo`. */
export function setCameraPicture(page, photo) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    const drawFrame = () => canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, 0, 0);
    setInterval(drawFrame, 500);
    navigator.mediaDevices.getUserMedia = async () => {
      drawFrame();
      const stream = canvas.captureStream();
      stream.getTracks()[0].getSettings = () => ({ facingMode: 'environment' });
      return stream;
    };
  }, photo.toString('base64'));
}

export async function takePicture(app) {
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await app.tapButton('Take picture');
  await app.getButton('Top left corner').waitFor();
}

/** Taps the button `buttonName` and answers the photo picker with the JPEG `photos`. */
export async function pickPhotos(app, buttonName, photos) {
  await app.chooseFiles(
    app.getButton(buttonName),
    photos.map((buffer) => ({ name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer })),
  );
}
