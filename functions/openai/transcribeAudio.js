const { toFile } = require('openai');

const { remuxAudio } = require('./remuxAudio');

async function transcribeAudio({ audioBase64, language }, { openai, modelNames, signal }) {
  const { bytes, fileName, durationSec } = await remuxAudio(audioBase64);
  const [languageCode] = language.split(/[-_]/);
  const { text } = await openai.audio.transcriptions.create(
    {
      model: modelNames.transcription,
      file: await toFile(Buffer.from(bytes), fileName),
      // `gpt-transcribe` takes `languages`. The SDK's types list it from version 7, and version 6 passes it on.
      languages: [languageCode],
    },
    { signal },
  );
  return { text, durationSec };
}

module.exports = { transcribeAudio };
