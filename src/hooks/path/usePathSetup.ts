import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAuth } from '@/contexts/AuthContext';
import { useReportFailure } from '@/hooks/app/useAction';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRecords } from '@/hooks/records/useRecords';

/** Opens Path setup once, when an account without years has just signed in. */
export function usePathSetup(): void {
  const navigation = useNavigation();
  const { state } = useAuth();
  const hasYears = useRecords('year').length > 0;
  const [isSetupChecked, setIsSetupChecked] = useLocalValue('isPathSetupChecked', false);
  const reportFailure = useReportFailure();
  const isCheckDue = state.status === 'signedIn' && state.isNewSignIn && !isSetupChecked;

  useEffect(() => {
    if (!isCheckDue) return;
    setIsSetupChecked(true).catch(reportFailure);
    if (!hasYears) navigation.navigate('Path', { isSetup: true });
  }, [isCheckDue, hasYears, navigation, setIsSetupChecked, reportFailure]);
}
