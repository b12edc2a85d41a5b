const express = require('express');
const { randomUUID } = require('node:crypto');

const { buildResponse } = require('./buildResponse');
const { REPLY_FAULTS, TRANSPORT_FAULTS } = require('./openAiFaults');
const { SAMPLE_TRANSCRIPT } = require('./sampleOutputs');

const BODY_LIMIT = '32mb';

const getFault = (request) => request.get('X-Stand-In-Fault');

function applyTransportFault(request, response, next) {
  const middleware = TRANSPORT_FAULTS[getFault(request)];
  if (middleware) middleware(request, response, next);
  else next();
}

async function readUploadedFile(request) {
  const body = new Response(request.body, { headers: { 'Content-Type': request.get('Content-Type') } });
  return (await body.formData()).get('file');
}

function rejectRequest(response, message) {
  response.status(400).json({ error: { type: 'invalid_request_error', message } });
}

/** Stands in for the parts of OpenAI's HTTP API that the server calls. */
function createOpenAiRouter() {
  const filesByContainerId = new Map();
  const router = express.Router();
  router.use(
    express.json({ limit: BODY_LIMIT }),
    express.raw({ type: 'multipart/form-data', limit: BODY_LIMIT }),
  );

  router.post('/v1/responses', applyTransportFault, (request, response) => {
    // OpenAI would accept this and keep the content, so the stand-in makes it fail.
    if (request.body.store !== false) return rejectRequest(response, 'store must be false');
    const result = buildResponse(request.body, filesByContainerId);
    return response.json({ ...result, ...REPLY_FAULTS[getFault(request)]?.(result, request.body) });
  });

  router.post('/v1/audio/transcriptions', applyTransportFault, async (request, response) => {
    const { name } = await readUploadedFile(request);
    if (!/\.(m4a|wav)$/.test(name)) return rejectRequest(response, `Unsupported file format: ${name}`);
    return response.json(getFault(request) === 'malformed' ? {} : { text: SAMPLE_TRANSCRIPT });
  });

  router.post('/v1/containers', ({ body }, response) => {
    if (body.network_policy?.type !== 'disabled')
      return rejectRequest(response, 'network_policy must be disabled');
    const id = `cntr_${randomUUID()}`;
    filesByContainerId.set(id, {});
    return response.json({ id, object: 'container', name: body.name, status: 'running' });
  });

  router.post('/v1/containers/:id/files', async (request, response) => {
    const file = await readUploadedFile(request);
    filesByContainerId.get(request.params.id)[file.name] = await file.text();
    const id = randomUUID();
    response.json({ id: `cfile_${id}`, object: 'container.file', path: `/mnt/data/${id}-${file.name}` });
  });

  router.delete('/v1/containers/:id', ({ params: { id } }, response) => {
    response.json({ id, object: 'container.deleted', deleted: filesByContainerId.delete(id) });
  });

  // Not part of OpenAI's API: lists the text of every file in a container that has not been deleted.
  router.get('/container-files', (request, response) => {
    response.json([...filesByContainerId.values()].flatMap(Object.values));
  });

  return router;
}

module.exports = { createOpenAiRouter };
