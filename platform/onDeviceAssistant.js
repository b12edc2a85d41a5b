import { Platform } from 'react-native';

const MAX_ANSWER_TOKEN_COUNT = 700;

/** Importing the package throws on Android, which lacks its native modules. */
function getFoundationModels() {
  return require('@react-native-ai/apple').AppleFoundationModels;
}

/** Apple's on-device language model. It reads only text, and needs iOS 26 with Apple Intelligence turned on. */
export const onDeviceAssistant = {
  isAvailable: () => Platform.OS === 'ios' && getFoundationModels().isAvailable(),

  /**
   * @param {{role: 'system' | 'user' | 'assistant', content: string}[]} messages The last one is the user's.
   * @returns {Promise<string>} Rejects if the model refuses, lacks the language or runs out of context.
   */
  async generateAnswer(messages) {
    const parts = await getFoundationModels().generateText(messages, { maxTokens: MAX_ANSWER_TOKEN_COUNT });
    return parts
      .filter(({ type }) => type === 'text')
      .map(({ text }) => text)
      .join('');
  },
};
