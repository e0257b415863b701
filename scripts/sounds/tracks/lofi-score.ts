export const BEATS_PER_BAR = 4;
export const SECONDS_PER_BEAT = 60 / 72;

// The share of each eighth note that its first sixteenth takes; 0.5 is straight.
const SWING_RATIO = 0.61;

/** Converts a position in beats to seconds, delaying every second sixteenth note. */
export function convertBeatToSeconds(beat: number): number {
  const isOffbeatSixteenth = (beat * 4) % 2 === 1;
  return (beat + (isOffbeatSixteenth ? (SWING_RATIO - 0.5) / 2 : 0)) * SECONDS_PER_BEAT;
}

/** MIDI notes: the root for the bass and a rootless voicing for the piano. */
type Chord = { root: number; voicing: readonly number[] };

const F_MINOR_9: Chord = { root: 41, voicing: [56, 60, 63, 67] };
const B_FLAT_9: Chord = { root: 34, voicing: [56, 60, 62, 65] };
const E_FLAT_MAJOR_9: Chord = { root: 39, voicing: [55, 58, 62, 65] };
const C_MINOR_9: Chord = { root: 36, voicing: [51, 55, 58, 62] };
const C_7_FLAT_9: Chord = { root: 36, voicing: [55, 58, 61, 64] };
const A_FLAT_MAJOR_9: Chord = { root: 44, voicing: [60, 63, 67, 70] };
const G_MINOR_7: Chord = { root: 43, voicing: [58, 62, 65, 70] };
const D_FLAT_9: Chord = { root: 37, voicing: [59, 63, 65, 68] };

const VERSE_CHORDS = [
  ...[F_MINOR_9, B_FLAT_9, E_FLAT_MAJOR_9, C_MINOR_9],
  ...[F_MINOR_9, B_FLAT_9, E_FLAT_MAJOR_9, C_7_FLAT_9],
];
const BRIDGE_CHORDS = [
  ...[A_FLAT_MAJOR_9, G_MINOR_7, F_MINOR_9, E_FLAT_MAJOR_9],
  ...[A_FLAT_MAJOR_9, D_FLAT_9, G_MINOR_7, C_MINOR_9],
];

type ChordHit = readonly [beat: number, lengthBeats: number, velocity: number];
type BassNote = readonly [beat: number, lengthBeats: number, semitonesAboveRoot: number];
type MelodyNote = readonly [barIndex: number, beat: number, lengthBeats: number, midiNote: number];

/** One bar. Drum patterns have one character per sixteenth: a velocity digit, or "." for a rest. */
type Groove = {
  chordHits: readonly ChordHit[];
  strumSeconds: number;
  bassNotes: readonly BassNote[];
  drums: { kick?: string; snare?: string; rimClick?: string; hiHat?: string };
};

const VERSE_GROOVE: Groove = {
  chordHits: [
    [0, 2.4, 0.8],
    [2.5, 1.45, 0.5],
  ],
  strumSeconds: 0.016,
  bassNotes: [
    [0, 1.5, 0],
    [1.75, 0.5, 0],
    [2.5, 1.3, 0],
  ],
  drums: { kick: '9......5..8.....', snare: '....8.......8...', hiHat: '7.4.6.427.4.6.43' },
};
const VERSE_ANSWER_GROOVE: Groove = {
  chordHits: [
    [0, 1.6, 0.75],
    [1.75, 2.2, 0.55],
  ],
  strumSeconds: 0.022,
  bassNotes: [
    [0, 2.2, 0],
    [2.5, 0.8, 7],
    [3.5, 0.4, 0],
  ],
  drums: { kick: '9.........7..4..', snare: '....8....2..8..2', hiHat: '7.436.4.7.436.5.' },
};
const BRIDGE_GROOVE: Groove = {
  chordHits: [[0, 3.95, 0.9]],
  strumSeconds: 0.05,
  bassNotes: [
    [0, 2.6, 0],
    [2.75, 0.5, 7],
    [3.5, 0.4, 0],
  ],
  drums: { kick: '8..........5..4.', rimClick: '....8.......8...', hiHat: '5232523252325233' },
};
const BREAKDOWN_GROOVE: Groove = {
  chordHits: [
    [0, 1.95, 0.8],
    [2, 1.95, 0.6],
  ],
  strumSeconds: SECONDS_PER_BEAT / 2,
  bassNotes: [[0, 3.8, 0]],
  drums: { hiHat: '....4.......4...' },
};

const VERSE_MELODY: MelodyNote[] = [
  [0, 0.5, 0.5, 72],
  [0, 1, 0.75, 75],
  [0, 1.75, 2, 79],
  [1, 1.5, 0.5, 77],
  [1, 2, 2, 74],
  [2, 2.5, 0.5, 70],
  [2, 3, 1, 74],
  [3, 0, 2, 75],
  [4, 0.5, 0.5, 72],
  [4, 1, 0.75, 75],
  [4, 1.75, 1.5, 80],
  [4, 3.5, 0.5, 79],
  [5, 0, 2, 77],
  [6, 1, 0.75, 74],
  [6, 1.75, 2, 70],
];
const BRIDGE_MELODY: MelodyNote[] = [
  [0, 1, 1.5, 82],
  [0, 2.75, 1, 79],
  [1, 1, 2, 77],
  [2, 2.5, 0.5, 75],
  [2, 3, 1, 72],
  [3, 0, 2, 74],
  [4, 1, 1.5, 82],
  [4, 2.75, 1, 84],
  [5, 1, 1.5, 80],
  [5, 3, 1, 77],
  [6, 0.5, 2, 74],
  [7, 1, 2, 67],
];
const OUTRO_MELODY: MelodyNote[] = [
  [0, 1, 0.75, 75],
  [0, 1.75, 2, 72],
  [2, 1, 0.75, 74],
  [2, 1.75, 2, 70],
];

/** Even bars use the first groove and odd bars the second. */
type Section = { chords: Chord[]; grooves: readonly [Groove, Groove]; melody: MelodyNote[] };

const VERSE_GROOVES = [VERSE_GROOVE, VERSE_ANSWER_GROOVE] as const;

const SECTIONS: Section[] = [
  { chords: VERSE_CHORDS, grooves: VERSE_GROOVES, melody: [] },
  { chords: VERSE_CHORDS, grooves: VERSE_GROOVES, melody: VERSE_MELODY },
  { chords: BRIDGE_CHORDS, grooves: [BRIDGE_GROOVE, BRIDGE_GROOVE], melody: BRIDGE_MELODY },
  { chords: VERSE_CHORDS.slice(0, 4), grooves: [BREAKDOWN_GROOVE, BREAKDOWN_GROOVE], melody: [] },
  { chords: VERSE_CHORDS.slice(4), grooves: VERSE_GROOVES, melody: OUTRO_MELODY },
];

type Bar = { startBeat: number; chord: Chord; groove: Groove; melody: MelodyNote[] };

export const BARS: Bar[] = SECTIONS.flatMap(({ chords, grooves, melody }) =>
  chords.map((chord, barIndex) => ({
    chord,
    groove: barIndex % 2 === 0 ? grooves[0] : grooves[1],
    melody: melody.filter(([noteBarIndex]) => noteBarIndex === barIndex),
  })),
).map((bar, barIndex) => ({ ...bar, startBeat: barIndex * BEATS_PER_BAR }));
