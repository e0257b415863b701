export const SUBJECT_COLORS = {
  Red: '#E5645A',
  Orange: '#EE8145',
  Amber: '#E8A13A',
  Olive: '#B9B03C',
  Lime: '#7DB24A',
  Green: '#3FB68B',
  Teal: '#35B0B8',
  Blue: '#5B8DEF',
  Indigo: '#8A7DF0',
  Purple: '#B673DE',
  Pink: '#D973A8',
  Stone: '#9A948C',
} as const;

/** These names are stored in the database and in backups, so they must not change. */
export const SUBJECT_ICON_NAMES = [
  'book',
  'flask',
  'dna',
  'sigma',
  'atom',
  'languages',
  'globe',
  'landmark',
  'scales',
  'stethoscope',
  'code',
  'palette',
  'music',
  'brain',
  'chart',
  'pen',
  'leaf',
  'graduation',
  'calculator',
  'microscope',
  'processor',
  'briefcase',
  'scroll',
  'dumbbell',
] as const;

export type SubjectIconName = (typeof SUBJECT_ICON_NAMES)[number];

export const NO_SUBJECT_LABEL = 'No subject';
