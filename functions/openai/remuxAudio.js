const {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Mp4OutputFormat,
  Output,
  WAVE,
  WavOutputFormat,
} = require('mediabunny');

const { ServerError } = require('../ServerError');

async function copyPackets(input) {
  const track = await input.getPrimaryAudioTrack();
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const [format, fileName] =
    codec === 'aac' ? [new Mp4OutputFormat(), 'audio.m4a'] : [new WavOutputFormat(), 'audio.wav'];
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);

  await output.start();
  let durationSec = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet, { decoderConfig });
    durationSec += packet.duration;
  }
  await output.finalize();
  return { bytes: output.target.buffer, fileName, durationSec };
}

/**
 * Copies ADTS AAC or WAV audio into a container that OpenAI accepts. Returns `{bytes, fileName, durationSec}`.
 * The duration is the sum of the copied packets, because a header can lie about it.
 */
async function remuxAudio(audioBase64) {
  const input = new Input({
    formats: [WAVE, ADTS],
    source: new BufferSource(Buffer.from(audioBase64, 'base64')),
  });
  try {
    return await copyPackets(input);
  } catch (error) {
    throw new ServerError('invalid-request', `audioBase64 is not readable ADTS or WAV audio: ${error.name}`);
  } finally {
    input.dispose();
  }
}

module.exports = { remuxAudio };
