import { useNavigation } from '@react-navigation/native';

/** Opens Session setup with a subject selected. */
export function useStartSession(): (subjectId: string) => void {
  const navigation = useNavigation();
  return (subjectId) =>
    navigation.navigate('Tabs', { screen: 'Study', params: { subjectId } }, { pop: true });
}
