import { router } from 'expo-router';

export function openExam(examId: string): void {
  router.navigate(`/exams/${encodeURIComponent(examId)}`);
}

export function openExamEditor(examId: string): void {
  router.navigate(`/exams/${encodeURIComponent(examId)}/edit`);
}

export function openExamReview(examId: string): void {
  router.navigate(`/exams/${encodeURIComponent(examId)}/review`);
}

export function openNewExam(): void {
  router.navigate('/exams/new');
}
