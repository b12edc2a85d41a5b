import { z } from 'zod';

import { defineItemType } from './defineItemType';
import { getCardCaption, getCardCommands } from '../recording/card';
import { formatTime } from '../recording/formatTime';
import { MAX_LEVEL, WAVEFORM_BAR_COUNT } from '../recording/waveform';
import { boundsSchema, idSchema, mediaFileSchema, timestampSchema } from '../records/fieldSchemas';

export const MAX_RECORDING_TITLE_LENGTH = 120;
export const MAX_RECORDING_SEC = 4 * 60 * 60;

const timeSecSchema = z.number().nonnegative();

export const recordingType = defineItemType({
  type: 'recording',
  label: 'Recording',
  parentField: 'pageId',
  mediaFields: ['audioUri'],
  nonConflictingFields: ['transcriptStatus', 'transcriptJobId', 'transcriptErrorCode'],
  fields: {
    bounds: boundsSchema,
    title: z.string().min(1).max(MAX_RECORDING_TITLE_LENGTH),
    audioUri: mediaFileSchema,
    durationSec: z.int().positive(),
    /** A BCP 47 tag. */
    language: z.string().min(2).max(35),
    waveform: z.array(z.number().min(0).max(MAX_LEVEL)).max(WAVEFORM_BAR_COUNT).default([]),
    /** The audio from `startSec` on was captured from the clock time `startedAt`. Each pause adds one. */
    timeAnchors: z.array(z.object({ startedAt: timestampSchema, startSec: timeSecSchema })).default([]),
    segments: z.array(z.object({ startSec: timeSecSchema, endSec: timeSecSchema, text: z.string() })),
    /** The text of `segments`; see `getTranscriptFields`. */
    transcript: z.string(),
    /** 'onDevice' and 'cloudPending' mean that the job `transcriptJobId` has not finished. */
    transcriptStatus: z.enum(['none', 'onDevice', 'cloudPending', 'done', 'failed']),
    transcriptJobId: idSchema.nullable().default(null),
    transcriptErrorCode: z.string().nullable().default(null),
    /** How many one-minute chunks `segments` covers. A later job continues from there. */
    transcribedChunkCount: z.int().nonnegative().default(0),
  },
  getPlainText: ({ title, transcript }) => [title, transcript].filter(Boolean).join('\n'),
  getAccessibilityLabel: (recording) =>
    `Recording: ${recording.title}, ${formatTime(recording.durationSec)}, ${getCardCaption(recording)}`,
  getTextBlocks: ({ title, durationSec, segments }) => [
    { kind: 'label', text: `${title} (${formatTime(durationSec)})` },
    { kind: 'note', text: segments.length === 0 ? 'Recording without a transcript' : '' },
  ],
  getDetailBlocks: ({ segments }) => [
    { kind: 'list', entries: segments.map(({ startSec, text }) => ({ label: formatTime(startSec), text })) },
  ],
  getDrawCommands: (recording, { colors, getLiveState }) =>
    getCardCommands(recording, colors, getLiveState?.(recording.id)),
});
