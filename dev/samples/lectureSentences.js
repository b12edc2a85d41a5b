export const LECTURE_SENTENCES = [
  'Today we follow a single action potential along the axon.',
  'At rest, the inside of the cell sits at about minus seventy millivolts.',
  'Once the threshold is crossed, sodium channels open and the voltage shoots up.',
  'Potassium channels are slower, and they bring it back down again.',
  'For a moment the cell cannot fire at all: that is the refractory period.',
  'It is also why the signal only ever travels one way.',
  'Myelin lets the spike jump from node to node, which is much faster.',
  'Please sketch this curve from memory before next week.',
];
