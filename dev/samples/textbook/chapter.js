/** One section per page. A block is a paragraph, or `{figure}` with a key of `FIGURES`. */
export const SECTIONS = [
  {
    title: '6.1 Heat engines',
    blocks: [
      'An engine takes heat from something hot, turns part of it into work and passes the rest to something cold. Steam turbines and petrol engines differ in every detail, yet both follow this outline.',
      'The working substance ends each cycle in the state where it began. Its energy is then unchanged, so the work done equals the heat taken in less the heat given out.',
      'Efficiency compares what we get with what we pay for: the work, divided by the heat drawn from the hot side. The first law alone would allow an efficiency of one. No engine has come close, and the reason is not friction or poor design.',
      'To see why, we need a quantity that tells the possible processes from the impossible ones.',
    ],
  },
  {
    title: '6.2 Entropy and the second law',
    blocks: [
      'Ice melts in a warm drink, but the drink never grows warmer while the ice reforms. Energy would be conserved either way, so something else must choose the direction.',
      'The total entropy of an isolated system cannot fall, and it holds steady only in a reversible process.',
      'When a little heat enters a body reversibly at absolute temperature T, its entropy changes by',
      { figure: 'equation' },
      'Entropy is a function of state. To find its change we may replace the real process with any reversible path between the same two states, and integrate along that.',
      'Let heat leak from a hot block to a cold one. The same heat is divided by a high temperature as it leaves and by a low one as it arrives, so more entropy is gained than lost.',
      'An engine must therefore give some heat to the cold side, if only to carry away the entropy that it took in.',
    ],
  },
  {
    title: '6.3 The Carnot cycle',
    blocks: [
      'The best possible engine creates no entropy at all. It exchanges heat only at the temperatures of its two reservoirs, and moves between them without any exchange.',
      { figure: 'cycle' },
      'On a chart of temperature against entropy the cycle is a rectangle, and the area inside it is the work done.',
      'Its efficiency depends on the two temperatures and on nothing else. A power station between 800 K and 300 K cannot exceed 62.5 per cent.',
    ],
  },
  {
    title: '6.4 Refrigerators',
    blocks: [
      'Run an engine backwards and it uses work to lift heat from the cold side to the hot. We call it a refrigerator or a heat pump, according to which side we care about.',
      'The smaller the difference in temperature, the more heat each joule of work can move.',
    ],
  },
  {
    title: 'Problems',
    blocks: [
      '1. A kilogram of ice melts at 273 K. Find the change in its entropy.',
      '2. Two equal blocks at 400 K and 200 K are brought into contact. Find their final temperature, and show that the process cannot run in reverse.',
    ],
  },
];
