const EXCERPT_LENGTH = 200;

/** A browser has no language model, so this quotes the material that it was given, labeled as a sample. */
export const onDeviceAssistant = {
  isAvailable: () => true,
  async generateAnswer([, { content }]) {
    const material = content.slice(content.indexOf('\n') + 1, content.lastIndexOf('\n\nQuestion: '));
    const excerpt = material.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
    return `Your selection says:\n\n> ${excerpt}\n\n*Sample answer from the on-device stand-in.*`;
  },
};
