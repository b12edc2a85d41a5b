import { buildDeviceMessages } from '../../model/ask/buildDeviceMessages';
import { AppError } from '../../utils/AppError';
import { recognizeImage } from '../scan/recognizeImage';

/** Resolves to the `{text, pages}` of `subject`, with the text that is recognized in its unread images. */
async function readSubjectText(adapters, subject) {
  const texts = [subject.material.text];
  const pages = [...subject.material.pages];
  for (const { pageNumber, label, ...image } of await subject.loadUnreadImages()) {
    const { text } = await recognizeImage(adapters, image);
    if (pageNumber) pages.push({ pageNumber, label, text });
    else texts.push(text);
  }
  return {
    text: texts.join('\n\n'),
    pages: pages.sort((first, second) => first.pageNumber - second.pageNumber),
  };
}

/** Resolves to the on-device model's answer to `question` about `subject` (see `AskSubject`). Sends nothing. */
export async function answerOnDevice(adapters, { subject, question, history }) {
  const messages = buildDeviceMessages({ ...(await readSubjectText(adapters, subject)), question, history });
  const answer = (await adapters.onDeviceAssistant.generateAnswer(messages)).trim();
  if (answer === '') throw new AppError('assistant-empty-answer', 'generateAnswer returned blank text');
  return answer;
}
