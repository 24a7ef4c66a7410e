import { addMinutes } from 'date-fns/addMinutes';

import { Grade } from '@/lib/scheduling/card';

import { gradeForm, NOON } from './testDevice';

/** Grades one form Good at each of `times`. */
export async function studyAt(device, times, formId = 'el-kai:base') {
  for (const time of times) await gradeForm(device, formId, Grade.Good, new Date(time));
}

/** Starts a card this morning, and then answers it wrongly and correctly the given numbers of times. */
export async function repeatForm(device, formId, { wrongCount, correctCount }) {
  const grades = [
    Grade.Again,
    ...Array(wrongCount).fill(Grade.Again),
    ...Array(correctCount).fill(Grade.Good),
  ];
  for (const [index, grade] of grades.entries()) {
    await gradeForm(device, formId, grade, addMinutes(NOON, index - grades.length));
  }
}
