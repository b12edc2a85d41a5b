const { STAND_IN_URL } = require('./backendAddresses');

/** Posts `body` to a control route of the stand-in server and resolves to its JSON answer. */
async function postToStandIn(path, body) {
  const response = await fetch(`${STAND_IN_URL}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} failed with status ${response.status}`);
  return response.json();
}

module.exports = { postToStandIn };
