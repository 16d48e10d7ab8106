import { Words } from '@/components/Words';

export const CardHeading = ({ children }: { children: string }) => (
  <Words role="heading" aria-level={2} size="title" weight="bold">
    {children}
  </Words>
);
