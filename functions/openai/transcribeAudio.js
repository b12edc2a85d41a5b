const { toFile } = require('openai');

const { remuxAudio } = require('./remuxAudio');

async function transcribeAudio({ audioBase64, language }, { openai, modelNames, signal }) {
  const { bytes, fileName, durationSec } = await remuxAudio(audioBase64);
  const [languageCode] = language.split(/[-_]/);
  const { text } = await openai.audio.transcriptions.create(
    {
      model: modelNames.transcription,
      file: await toFile(Buffer.from(bytes), fileName),
      languages: [languageCode],
    },
    { signal },
  );
  return { text, durationSec };
}

module.exports = { transcribeAudio };
