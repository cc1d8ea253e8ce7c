import { AcademicRecordScreen } from '@/screens/recovery/AcademicRecordScreen';
import { AidEntryScreen } from '@/screens/recovery/AidEntryScreen';
import { AidQuestionsScreen } from '@/screens/recovery/AidQuestionsScreen';
import { AidScreen } from '@/screens/recovery/AidScreen';
import { ContactsScreen } from '@/screens/recovery/ContactsScreen';
import { ExemptionScreen } from '@/screens/recovery/ExemptionScreen';
import { ExemptionsScreen } from '@/screens/recovery/ExemptionsScreen';
import { LetterFormScreen } from '@/screens/recovery/LetterFormScreen';
import { LetterScreen } from '@/screens/recovery/LetterScreen';
import { LettersScreen } from '@/screens/recovery/LettersScreen';
import { LetterTextScreen } from '@/screens/recovery/LetterTextScreen';
import { RecoveryPlanScreen } from '@/screens/recovery/RecoveryPlanScreen';
import { RefusalEditorScreen } from '@/screens/recovery/RefusalEditorScreen';
import { RefusalScreen } from '@/screens/recovery/RefusalScreen';
import { RefusalsScreen } from '@/screens/recovery/RefusalsScreen';

import { MODAL_OPTIONS } from '../screenOptions';

export const recoveryScreens = {
  RecoveryPlan: { screen: RecoveryPlanScreen, linking: 'plan' },
  Exemptions: { screen: ExemptionsScreen, linking: 'plan/options' },
  Exemption: { screen: ExemptionScreen, linking: 'plan/options/:code' },
  Aid: { screen: AidScreen, linking: 'plan/aid' },
  AidEntry: { screen: AidEntryScreen, linking: 'plan/aid/:code' },
  AidQuestions: { screen: AidQuestionsScreen, linking: 'plan/aid-questions', options: MODAL_OPTIONS },
  Letters: { screen: LettersScreen, linking: 'plan/letters' },
  Letter: { screen: LetterScreen, linking: 'plan/letters/:letterId' },
  LetterText: { screen: LetterTextScreen, linking: 'plan/letters/:letterId/text', options: MODAL_OPTIONS },
  LetterForm: { screen: LetterFormScreen, linking: 'plan/letter-form/:kind', options: MODAL_OPTIONS },
  Refusals: { screen: RefusalsScreen, linking: 'plan/refusals' },
  Refusal: { screen: RefusalScreen, linking: 'plan/refusals/:refusalId' },
  RefusalEditor: { screen: RefusalEditorScreen, linking: 'plan/refusal-form', options: MODAL_OPTIONS },
  AcademicRecord: { screen: AcademicRecordScreen, linking: 'plan/record' },
  Contacts: { screen: ContactsScreen, linking: 'plan/contacts' },
};
