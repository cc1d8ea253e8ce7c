import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useRuleChange } from '@/hooks/admin/useRuleChange';

/**
 * Opens the announcement when new rules change the student's verdict. It is a route rather than a dialog,
 * because on iOS only another native modal can appear above an open one.
 */
export function RuleChangeAnnouncement(): ReactNode {
  const navigation = useNavigation();
  const { change, isAcknowledged, acknowledgeRules } = useRuleChange();
  const announcedVersion = change?.after.ruleSetVersion;

  useEffect(() => {
    if (announcedVersion !== undefined) navigation.navigate('RuleChange');
  }, [announcedVersion, navigation]);

  useEffect(() => {
    if (announcedVersion === undefined && !isAcknowledged) acknowledgeRules();
  }, [announcedVersion, isAcknowledged, acknowledgeRules]);

  return null;
}
