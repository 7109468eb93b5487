import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function Home(): ReactNode {
  return <Redirect href="/lines" />;
}
