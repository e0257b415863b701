import { SUBJECT_COLORS, type SubjectIconName } from '@/constants/subjects';
import { cleanText, validateText } from '@/lib/text/validate-text';

export const MAX_SUBJECT_NAME_LENGTH = 40;

export type SubjectFields = { name: string; color: string; icon: SubjectIconName };
export type Subject = SubjectFields & { id: string; archived: boolean };

/** Names with the same key are duplicates. Upper-casing last folds "ß" and "SS" together. */
export function createSubjectNameKey(name: string): string {
  return cleanText(name).normalize('NFKC').toLowerCase().toUpperCase().normalize('NFKC');
}

/** Returns the message to show beside the name field, or null when `name` is valid. */
export function validateSubjectName(name: string, otherSubjects: Subject[]): string | null {
  const nameKey = createSubjectNameKey(name);
  const duplicate = otherSubjects.find((subject) => createSubjectNameKey(subject.name) === nameKey);
  if (duplicate) {
    const kind = duplicate.archived ? 'an archived subject' : 'a subject';
    return `You already have ${kind} called ${duplicate.name}.`;
  }
  return validateText(name, MAX_SUBJECT_NAME_LENGTH, 'Give your subject a name.');
}

const { Green, Blue, Amber, Pink, Indigo, Red, Teal, Lime, Purple, Orange, Olive } = SUBJECT_COLORS;
// Adjacent entries differ in hue, so the first subjects are easy to tell apart in charts.
const SUGGESTED_COLORS = [Green, Blue, Amber, Pink, Indigo, Red, Teal, Lime, Purple, Orange, Olive];

/** The first suggested colour that no active subject uses. */
export function suggestSubjectColor(subjects: Subject[]): string {
  const usedColors = subjects.filter(({ archived }) => !archived).map(({ color }) => color);
  return SUGGESTED_COLORS.find((color) => !usedColors.includes(color)) ?? Green;
}
