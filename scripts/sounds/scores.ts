import {
  ALERT_TONE,
  type Chirp,
  COWBELL,
  KITCHEN_BELL,
  MARIMBA,
  type Mode,
  synthesizeChirp,
  synthesizeStrike,
} from './instruments';
import type { Clip } from './signal';

type Score = {
  fileName: string;
  durationSeconds: number;
  /** RMS level before peak limiting. */
  levelDbfs: number;
  composeClips(): Clip[];
};

/** iOS replaces a notification sound of 30 s or more with its default. */
const ALARM_SECONDS = 28;

const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const REST = '.';

/** `note` is in scientific pitch notation, such as `A4` for 440 Hz. */
function getFrequencyHz(note: string): number {
  const octave = Number(note.slice(-1));
  const semitonesFromA = PITCH_CLASSES.indexOf(note.slice(0, -1)) - PITCH_CLASSES.indexOf('A');
  return 440 * 2 ** (octave - 4 + semitonesFromA / 12);
}

/** `bars` hold one space-separated note or `REST` a step. Even steps are accented. */
function sequenceNotes(modes: Mode[], stepSeconds: number, bars: string[]): Clip[] {
  return bars
    .flatMap((bar) => bar.split(' '))
    .map((note, stepIndex) => ({ note, stepIndex }))
    .filter(({ note }) => note !== REST)
    .map(({ note, stepIndex }) => ({
      startSeconds: stepIndex * stepSeconds,
      signal: synthesizeStrike(modes, getFrequencyHz(note)),
      gain: stepIndex % 2 === 0 ? 1 : 0.75,
    }));
}

function repeatClips(clips: Clip[], repeatCount: number, periodSeconds: number): Clip[] {
  return Array.from({ length: repeatCount }, (_, index) =>
    clips.map((clip) => ({ ...clip, startSeconds: clip.startSeconds + index * periodSeconds })),
  ).flat();
}

/** `periodSeconds` must divide `ALARM_SECONDS`, so that the rhythm continues across a loop. */
function repeatForAlarm(clips: Clip[], periodSeconds: number): Clip[] {
  return repeatClips(clips, ALARM_SECONDS / periodSeconds, periodSeconds);
}

function createChirpClip(startSeconds: number, chirp: Chirp, gain = 1): Clip {
  return { startSeconds, signal: synthesizeChirp(chirp), gain };
}

function composeCowbell(): Clip[] {
  const phrase = sequenceNotes(COWBELL, 4 / 24, [
    'F5 . A5 F5 . A5 C6 A5 C6 . . .',
    'F5 . A5 F5 . C6 F5 . . . . .',
  ]);
  return repeatForAlarm(phrase, 4);
}

function composeMarimba(): Clip[] {
  const stepSeconds = 7 / 48;
  const melody = sequenceNotes(MARIMBA, stepSeconds, [
    'C6 E6 G6 . E6 G6 C7 . G6 . . .',
    'C6 F6 A6 . F6 A6 C7 . A6 . . .',
    'D6 G6 B6 . G6 B6 D7 . B6 . . .',
    'C7 G6 E6 . G6 E6 C6 . C7 . . .',
  ]);
  const harmony = sequenceNotes(MARIMBA, 4 * stepSeconds, [
    'E5 G5 C6',
    'F5 A5 C6',
    'G5 B5 D6',
    'G5 C6 E6',
  ]).map((clip) => ({ ...clip, gain: 0.5 }));
  return repeatForAlarm([...melody, ...harmony], 7);
}

function composeKitchenBell(): Clip[] {
  const fundamentalHz = getFrequencyHz('A6');
  const signal = synthesizeStrike(KITCHEN_BELL, fundamentalHz);
  // A whole number of cycles between strikes keeps them in phase, so they do not cancel.
  const strikePeriodSeconds = 88 / fundamentalHz;
  const phrase = repeatClips([{ startSeconds: 0, signal, gain: 1 }], 16, strikePeriodSeconds);
  return repeatForAlarm(phrase, 2);
}

function composeBirdsong(): Clip[] {
  const whistle = { durationSeconds: 0.2, startHz: 1700, endHz: 3100, bendHz: -200 };
  const trill = { durationSeconds: 0.06, startHz: 3700, endHz: 2300, bendHz: -250 };
  const highCall = { durationSeconds: 0.13, startHz: 3000, endHz: 3200, bendHz: 500 };
  const lowCall = { durationSeconds: 0.17, startHz: 2500, endHz: 2100, bendHz: -150 };
  const finalCall = { durationSeconds: 0.34, startHz: 2100, endHz: 1900, bendHz: 1000 };
  const phrase = [
    ...repeatClips([createChirpClip(0, whistle)], 3, 0.3),
    ...repeatClips([createChirpClip(0.98, trill, 0.8)], 9, 0.085),
    createChirpClip(1.82, finalCall),
    ...repeatClips([createChirpClip(2.65, highCall, 0.8), createChirpClip(2.82, lowCall)], 4, 0.42),
    ...repeatClips([createChirpClip(4.75, finalCall)], 2, 0.42),
    ...repeatClips([createChirpClip(5.65, trill, 0.7)], 8, 0.07),
    createChirpClip(6.28, whistle),
  ];
  return repeatForAlarm(phrase, 7);
}

/** Two upward sweeps, which resemble drops of water, then a rising fourth. */
function composeAddEgg(): Clip[] {
  const sweep = { durationSeconds: 0.09, startHz: 650, endHz: 1700, bendHz: -220 };
  const phrase = [
    ...repeatClips([createChirpClip(0, sweep, 1.3)], 2, 0.16),
    ...sequenceNotes(ALERT_TONE, 0.17, ['. . E6 A6']),
  ];
  return repeatClips(phrase, 2, 1.25);
}

function composeChime(): Clip[] {
  return sequenceNotes(ALERT_TONE, 0.3, ['E6 C6']);
}

function createAlarmScore(fileName: string, composeClips: () => Clip[]): Score {
  return { fileName, durationSeconds: ALARM_SECONDS, levelDbfs: -11, composeClips };
}

export const SCORES: Score[] = [
  createAlarmScore('alarm_cowbell.wav', composeCowbell),
  createAlarmScore('alarm_marimba.wav', composeMarimba),
  createAlarmScore('alarm_kitchen_bell.wav', composeKitchenBell),
  createAlarmScore('alarm_birdsong.wav', composeBirdsong),
  { fileName: 'add_egg.wav', durationSeconds: 3, levelDbfs: -12, composeClips: composeAddEgg },
  { fileName: 'chime.wav', durationSeconds: 1.6, levelDbfs: -20, composeClips: composeChime },
];
