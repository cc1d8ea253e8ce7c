import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { AccountContext } from '@/contexts/AccountContext';
import { RecordsProvider } from '@/contexts/RecordsContext';
import { useRecords } from '@/hooks/records/useRecords';

import { createTestAccount } from '../support/device';
import { createAcademicYear } from '../support/factories';

const Stack = createNativeStackNavigator();

test('a screen that is covered just after a save does not return to the earlier records', async () => {
  const { store } = await createTestAccount().addDevice();
  const committedCounts = [];
  function FirstScreen({ navigation }) {
    const yearCount = useRecords('year').length;
    useLayoutEffect(() => {
      committedCounts.push(yearCount);
      if (yearCount === 1) navigation.navigate('Second');
    }, [yearCount, navigation]);
    return null;
  }
  await render(
    <AccountContext value={{ store }}>
      <NavigationContainer>
        <Stack.Navigator screenLayout={({ children }) => <RecordsProvider>{children}</RecordsProvider>}>
          <Stack.Screen name="First" component={FirstScreen} />
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>,
  );

  await act(() => store.saveRecord('year', createAcademicYear()));

  expect(committedCounts).toEqual([0, 1]);
});
