import { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';

import { onDeviceAssistant } from '../onDeviceAssistant';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(() => true), generateText: jest.fn() },
}));

test.each([
  ['ios', true],
  ['android', false],
])('on %s, isAvailable returns %s', (os, expected) => {
  const replacement = jest.replaceProperty(Platform, 'OS', os);

  const isAvailable = onDeviceAssistant.isAvailable();

  replacement.restore();
  expect(isAvailable).toBe(expected);
});

test('generateAnswer returns the text parts of the reply', async () => {
  AppleFoundationModels.generateText.mockResolvedValue([
    { type: 'tool-call', toolName: 'unused', input: '{}' },
    { type: 'text', text: 'An answer.' },
  ]);

  await expect(onDeviceAssistant.generateAnswer([{ role: 'user', content: 'Why?' }])).resolves.toBe(
    'An answer.',
  );
});
