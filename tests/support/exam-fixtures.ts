import { type Card, cards, decks } from '@/services/storage/schema/cards';
import { saveExam } from '@/services/use-cases/exams';

import type { TestServices } from './create-test-services';
import { insertSubject } from './fixtures';

type CardFields = Partial<Pick<Card, 'front' | 'ease' | 'intervalDays' | 'lapses'>> & {
  /** A local time; by default well after the exam of `insertExam`. */
  dueTime?: string;
};

export function insertExam(
  services: TestServices,
  { name = 'Final', examDate = '2027-02-11', subjectId = null as string | null } = {},
) {
  return saveExam(services, { name, examDate, subjectId });
}

/** Adds a subject with one deck of reviewed cards. Returns the subject's id. */
export async function insertSubjectWithCards(
  services: TestServices,
  name: string,
  cardFields: CardFields[],
) {
  const subjectId = await insertSubject(services, name);
  const deckId = services.createId();
  await services.database.write(async (connection) => {
    await connection.insert(decks).values({ id: deckId, name, subjectId, createdAt: 0 });
    for (const { dueTime = '2027-03-01T10:00', ...fields } of cardFields) {
      await connection.insert(cards).values({
        id: services.createId(),
        deckId,
        front: 'Question',
        back: 'Answer',
        searchText: '',
        intervalDays: 30,
        reps: 3,
        dueAt: new Date(dueTime).getTime(),
        createdAt: 0,
        ...fields,
      });
    }
  });
  return subjectId;
}
