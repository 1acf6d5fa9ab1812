import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';

import {Screen} from './Screen';
import {useOverlay} from './useOverlay';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function TestStack({overlay}: {overlay?: ReactNode}) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Test">
          {() => <Screen overlay={overlay}>{null}</Screen>}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function TestDialog({overlay}: {overlay?: ReactNode}) {
  useOverlay(jest.fn());
  return <Screen overlay={overlay}>{null}</Screen>;
}

it('disables the back swipe while an overlay is open', async () => {
  await render(<TestStack overlay={<TestDialog />} />);

  expect(navigationRef.getCurrentOptions()).toMatchObject({
    gestureEnabled: false,
  });
});

it('enables the back swipe when the overlay closes', async () => {
  await render(<TestStack overlay={<TestDialog />} />);

  await screen.rerender(<TestStack />);

  expect(navigationRef.getCurrentOptions()).toMatchObject({
    gestureEnabled: true,
  });
});

it('keeps the back swipe disabled when only a nested overlay closes', async () => {
  await render(<TestStack overlay={<TestDialog overlay={<TestDialog />} />} />);

  await screen.rerender(<TestStack overlay={<TestDialog />} />);

  expect(navigationRef.getCurrentOptions()).toMatchObject({
    gestureEnabled: false,
  });
});
