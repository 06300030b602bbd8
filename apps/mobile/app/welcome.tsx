import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Welcome } from '@/components/welcome/Welcome';

const TAB_PATH = /^(\/[a-z]+)+$/;

export default function WelcomeScreen(): ReactElement {
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();
  return <Welcome onDone={() => router.replace(TAB_PATH.test(next) ? (next as Href) : '/')} />;
}
