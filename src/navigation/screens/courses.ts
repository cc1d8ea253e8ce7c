import { CourseImportScreen } from '@/screens/courses/CourseImportScreen';
import { CoursesScreen } from '@/screens/courses/CoursesScreen';
import { SubjectEditorScreen } from '@/screens/courses/SubjectEditorScreen';
import { SubjectScreen } from '@/screens/courses/SubjectScreen';
import { WeeklyTargetScreen } from '@/screens/courses/WeeklyTargetScreen';
import { YearRolloverScreen } from '@/screens/courses/YearRolloverScreen';

import { MODAL_OPTIONS } from '../screenOptions';

export const coursesTabs = { Courses: { screen: CoursesScreen, linking: 'courses' } };

export const coursesScreens = {
  Subject: { screen: SubjectScreen, linking: 'subjects/:subjectId' },
  SubjectEditor: { screen: SubjectEditorScreen, linking: 'subject-editor', options: MODAL_OPTIONS },
  CourseImport: { screen: CourseImportScreen, linking: 'course-import', options: MODAL_OPTIONS },
  WeeklyTarget: { screen: WeeklyTargetScreen, linking: 'weekly-target', options: MODAL_OPTIONS },
  YearRollover: { screen: YearRolloverScreen, linking: 'new-year', options: MODAL_OPTIONS },
};
