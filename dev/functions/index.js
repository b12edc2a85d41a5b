// The emulator's entry: the production functions, with the loopback stand-ins handed in.
const { createDevServer } = require('./createDevServer');
const { createFunctions } = require('../../functions/createFunctions');

// A call may carry `standIn: {fault, deadlineMs}`, which applies to that call alone.
module.exports = createFunctions((call) => createDevServer(call.data?.standIn ?? {})(call));
