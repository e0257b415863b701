import { SUBJECT_COLORS } from '@/constants/subjects';
import type { Subject } from '@/lib/subjects/subject';

export const SAMPLE_SUBJECTS: Subject[] = [
  {
    id: 'chemistry',
    name: 'Organic Chemistry',
    color: SUBJECT_COLORS.Green,
    icon: 'flask',
    archived: false,
  },
  { id: 'biology', name: 'Biology', color: SUBJECT_COLORS.Amber, icon: 'dna', archived: false },
  { id: 'calculus', name: 'Calculus', color: SUBJECT_COLORS.Blue, icon: 'sigma', archived: false },
  { id: 'spanish', name: 'Spanish', color: SUBJECT_COLORS.Pink, icon: 'languages', archived: true },
];

type SampleDeck = { id: string; name: string; subjectId: string; sides: [string, string][] };

const FUNCTIONAL_GROUPS = {
  'an alcohol': 'R–OH',
  'an aldehyde': 'R–CHO',
  'a ketone': 'R–CO–R′',
  'a carboxylic acid': 'R–COOH',
  'an ester': 'R–COO–R′',
  'an ether': 'R–O–R′',
  'a primary amine': 'R–NH₂',
  'an amide': 'R–CONH₂',
  'a nitrile': 'R–C≡N',
  'a thiol': 'R–SH',
};

const ORGANELLES = {
  nucleus: 'Stores DNA and is the site of transcription',
  mitochondrion: 'Makes ATP by oxidative phosphorylation',
  ribosome: 'Translates mRNA into protein',
  lysosome: 'Digests worn-out parts with acid hydrolases',
  'Golgi apparatus': 'Modifies, sorts and ships proteins',
  'smooth ER': 'Makes lipids and stores calcium',
  'rough ER': 'Folds proteins bound for membranes or export',
  peroxisome: 'Breaks down very long fatty acids',
  nucleolus: 'Assembles ribosomal subunits',
  centrosome: 'Organises microtubules',
  chloroplast: 'Turns light into chemical energy',
};

export const SAMPLE_DECKS: SampleDeck[] = [
  {
    id: 'mechanisms',
    name: 'Mechanisms',
    subjectId: 'chemistry',
    sides: [
      [
        'What happens to the stereocentre in an SN2 reaction?',
        'It inverts. The nucleophile attacks from the side opposite the leaving group.',
      ],
      [
        'What is the rate law of an SN1 reaction?',
        'Rate = k[substrate]. The nucleophile joins after the slow step.',
      ],
      [
        'Which geometry does E2 need?',
        'The hydrogen and the leaving group must be anti-periplanar.',
      ],
      [
        'State Markovnikov’s rule.',
        'H adds to the carbon with more hydrogens, giving the more stable carbocation.',
      ],
      ['Which solvents favour SN2?', 'Polar aprotic ones, such as acetone, DMSO and DMF.'],
      ['What does Zaitsev’s rule predict?', 'The more substituted alkene is the major product.'],
      ['State Hückel’s rule.', 'A planar, conjugated ring with 4n + 2 π electrons is aromatic.'],
      ['Grignard reagent + ketone gives…', 'A tertiary alcohol, after acidic work-up.'],
      ...Object.entries(FUNCTIONAL_GROUPS).flatMap(([name, formula]): [string, string][] => [
        [`General formula of ${name}`, formula],
        [`What is ${formula}?`, `It is ${name}.`],
      ]),
    ],
  },
  {
    id: 'cell-biology',
    name: 'Cell biology',
    subjectId: 'biology',
    sides: Object.entries(ORGANELLES).flatMap(([name, role]): [string, string][] => [
      [`What does the ${name} do?`, `${role}.`],
      [`${role}: which structure?`, `The ${name}`],
    ]),
  },
  {
    id: 'integrals',
    name: 'Integrals',
    subjectId: 'calculus',
    sides: [
      ['∫ 1/x dx', 'ln|x| + C'],
      ['∫ sec² x dx', 'tan x + C'],
      ['∫ ln x dx', 'x ln x − x + C'],
      ['∫ 1/(1 + x²) dx', 'arctan x + C'],
      ['Integration by parts', '∫ u dv = uv − ∫ v du'],
      ...[2, 3, 4, 5].flatMap((factor): [string, string][] => [
        [`∫ cos ${factor}x dx`, `(sin ${factor}x)/${factor} + C`],
        [`∫ sin ${factor}x dx`, `−(cos ${factor}x)/${factor} + C`],
      ]),
    ],
  },
];

/** Day offsets are relative to the day on which the data is loaded. */
export const SAMPLE_EXAMS = [
  {
    id: 'chemistry-final',
    name: 'Chemistry final',
    subjectId: 'chemistry',
    createdDay: -38,
    examDay: 23,
  },
  {
    id: 'biology-paper',
    name: 'Biology paper 2',
    subjectId: 'biology',
    createdDay: -10,
    examDay: 124,
  },
  {
    id: 'calculus-midterm',
    name: 'Calculus midterm',
    subjectId: 'calculus',
    createdDay: -100,
    examDay: -30,
  },
];

export const SAMPLE_LETTERS = [
  {
    id: 'first-week',
    title: 'First week',
    body: 'Start small. One session is enough to keep the chain going, and tomorrow you will be glad you did.',
    writtenDay: -119,
    deliveryDay: -90,
    state: 'opened',
  },
  {
    id: 'before-midterm',
    title: 'Before the midterm',
    body: 'You were sure integrals would never click. Look at the hours you have put in since, and go in calm.',
    writtenDay: -99,
    deliveryDay: -31,
    state: 'opened',
  },
  {
    id: 'halfway',
    title: 'Halfway up',
    body: 'Right now the reading list looks endless and I have not opened half of it.\n\nBy the time you read this, you will know things I cannot even spell yet. I hope you kept your evenings free now and then, and that you still like chemistry.\n\nWhatever is next: one switchback at a time.',
    writtenDay: -118,
    deliveryDay: 0,
    state: 'sealed',
  },
  {
    id: 'exam-morning',
    title: 'For exam morning',
    body: 'Eat breakfast. Read every question twice. You have done the work.',
    writtenDay: -20,
    deliveryDay: 23,
    state: 'sealed',
  },
  {
    id: 'graduation',
    title: 'Graduation',
    body: 'Did it turn out the way we planned? Either way, I am proud of you.',
    writtenDay: -60,
    deliveryDay: 1268,
    state: 'sealed',
  },
] as const;
