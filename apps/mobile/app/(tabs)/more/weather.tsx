import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WeatherScreen } from '@/components/weather/WeatherScreen';

export default function WeatherRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Winter weather' }} />
      <WeatherScreen />
    </>
  );
}
