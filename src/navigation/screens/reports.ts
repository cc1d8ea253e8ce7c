import { MyReportsScreen } from '@/screens/reports/MyReportsScreen';
import { ReportFormScreen } from '@/screens/reports/ReportFormScreen';
import { ReportReviewScreen } from '@/screens/reports/ReportReviewScreen';
import { ReportsInboxScreen } from '@/screens/reports/ReportsInboxScreen';

import { MODAL_OPTIONS } from '../screenOptions';

export const reportsScreens = {
  MyReports: { screen: MyReportsScreen, linking: 'reports' },
  ReportForm: { screen: ReportFormScreen, linking: 'reports/new', options: MODAL_OPTIONS },
  ReportsInbox: { screen: ReportsInboxScreen, linking: 'inbox' },
  ReportReview: { screen: ReportReviewScreen, linking: 'inbox/:status/:id', options: MODAL_OPTIONS },
};
