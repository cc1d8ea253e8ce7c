import { useIsMaintainer } from '@/hooks/admin/useIsMaintainer';
import { RuleChangeScreen } from '@/screens/admin/RuleChangeScreen';
import { RuleEntryScreen } from '@/screens/admin/RuleEntryScreen';
import { RuleHistoryScreen } from '@/screens/admin/RuleHistoryScreen';
import { RuleReviewScreen } from '@/screens/admin/RuleReviewScreen';
import { RulesAdminScreen } from '@/screens/admin/RulesAdminScreen';
import { RuleSectionScreen } from '@/screens/admin/RuleSectionScreen';

import { MODAL_OPTIONS } from '../screenOptions';

export const adminScreens = {
  RuleChange: { screen: RuleChangeScreen, linking: 'rule-change', options: MODAL_OPTIONS },
  RulesAdmin: { screen: RulesAdminScreen, linking: 'rules', if: useIsMaintainer },
  RuleSection: { screen: RuleSectionScreen, linking: 'rules/sections/:section', if: useIsMaintainer },
  RuleEntry: {
    screen: RuleEntryScreen,
    linking: 'rules/entry/:section',
    options: MODAL_OPTIONS,
    if: useIsMaintainer,
  },
  RuleReview: { screen: RuleReviewScreen, linking: 'rules/review', if: useIsMaintainer },
  RuleHistory: { screen: RuleHistoryScreen, linking: 'rules/history', if: useIsMaintainer },
};
