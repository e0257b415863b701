import type { ReactNode } from 'react';

import { NotFoundPage } from '@/components/ui/NotFoundPage';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundPage itemName="page" />;
}
