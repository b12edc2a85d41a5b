import { createBatchingPort } from '../createBatchingPort';

const channels = [];

/** Connects two batching ports, with a stopped clock. */
function connectPorts() {
  const NativeMessageChannel = MessageChannel;
  jest.spyOn(globalThis, 'MessageChannel').mockImplementation(() => {
    channels.push(new NativeMessageChannel());
    return channels.at(-1);
  });
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const { port1, port2 } = new MessageChannel();
  const postMessageSpy = jest.spyOn(port1, 'postMessage');
  const receiver = createBatchingPort(port2);

  function receiveMessages(messageCount) {
    const messages = [];
    return new Promise((resolve) => {
      const handleMessage = ({ data }) => messages.push(data) === messageCount && resolve(messages);
      receiver.addEventListener('message', handleMessage, new AbortController());
    });
  }

  return { sender: createBatchingPort(port1), receiver, postMessageSpy, receiveMessages };
}

afterEach(() => {
  channels.splice(0).forEach(({ port1 }) => port1.close());
  jest.restoreAllMocks();
});

const BURST = Array.from({ length: 100 }, (_, index) => index);

test('a burst of messages arrives in order', async () => {
  const { sender, receiveMessages } = connectPorts();

  BURST.forEach((index) => sender.postMessage(index));

  expect(await receiveMessages(BURST.length)).toEqual(BURST);
});

test('the messages that follow the first of a burst cross the channel together', async () => {
  const { sender, postMessageSpy, receiveMessages } = connectPorts();

  BURST.forEach((index) => sender.postMessage(index));
  await receiveMessages(BURST.length);

  expect(postMessageSpy).toHaveBeenCalledTimes(2);
});

test('a listener that throws does not drop the rest of the batch', async () => {
  const { sender, receiver, receiveMessages } = connectPorts();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const messages = receiveMessages(BURST.length);
  function rejectMessage({ data }) {
    if (data === 50) throw new Error('unknown action');
  }
  receiver.addEventListener('message', rejectMessage, new AbortController());

  BURST.forEach((index) => sender.postMessage(index));

  expect(await messages).toEqual(BURST);
});

test('a queued message arrives as it was when it was posted', async () => {
  const { sender, receiveMessages } = connectPorts();
  const operators = [1, 2];

  sender.postMessage('first');
  sender.postMessage(operators);
  operators.length = 0;

  expect([...(await receiveMessages(2))[1]]).toEqual([1, 2]);
});

test('a transferred buffer arrives with its bytes', async () => {
  const { sender, receiveMessages } = connectPorts();
  const bytes = Uint8Array.of(1, 2);

  sender.postMessage(bytes, [bytes.buffer]);

  expect([...(await receiveMessages(1))[0]]).toEqual([1, 2]);
});
