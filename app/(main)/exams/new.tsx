import type { ReactNode } from 'react';

import { ExamFormPage } from '@/components/goals/ExamFormPage';

export default function NewExamRoute(): ReactNode {
  return <ExamFormPage />;
}
