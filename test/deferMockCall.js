import { act } from '@testing-library/react-native';

/** Makes the next call of the async `jest.fn` `mock` wait. Returns the function that lets it finish. */
export function deferMockCall(mock) {
  const implementation = mock.getMockImplementation();
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  mock.mockImplementationOnce((...callArguments) => resumed.then(() => implementation(...callArguments)));
  return () => act(async () => resumeCall());
}
